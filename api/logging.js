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

/** Successful feed requests are not logged: every open app makes several per minute. */
function getRequestLogLevel(request, { statusCode }) {
  if (statusCode >= 500) return 'error';
  return statusCode === 200 && request.route?.path === '/notices' ? 'silent' : 'info';
}

export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    serializers,
    wrapSerializers: false,
    customLogLevel: getRequestLogLevel,
  });
}
