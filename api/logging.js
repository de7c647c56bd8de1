import pino from 'pino';
import { pinoHttp } from 'pino-http';

// Allow lists: a query string can reveal a child's disability, a header can hold a token or a
// client address, and a pg error can hold its connection settings.
const serializers = {
  err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
  req: ({ method }) => ({ method }),
  res: ({ statusCode, req }) => ({ statusCode, route: req.route?.path }),
};

export function createLogger(level) {
  return pino({ level, serializers });
}

export function createRequestLogger(logger) {
  return pinoHttp({ logger, serializers, wrapSerializers: false });
}
