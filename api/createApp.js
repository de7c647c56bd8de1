import express from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';

import { createRequestLogger } from './logging.js';
import { HttpError, sendError } from './routes/errors.js';

const RATE_LIMIT_WINDOW_MS = 60_000;

/** Omits the headers that affect only HTML pages: they would outweigh a poll's reply. */
const HELMET_OPTIONS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xXssProtection: false,
};

function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

function rejectRequestBody(request, response, next) {
  if (Number(request.get('Content-Length')) > 0 || request.get('Transfer-Encoding')) {
    // Otherwise Node would read the whole body in order to reuse the connection.
    response.set('Connection', 'close');
    throw new HttpError(413, 'body_not_allowed', 'No route accepts a request body.');
  }
  next();
}

function rejectUnknownRoute() {
  throw new HttpError(404, 'not_found', 'No route matches this method and path.');
}

function createRateLimiter(limit) {
  return rateLimit({
    windowMs: RATE_LIMIT_WINDOW_MS,
    limit,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // This check prints the client address when a proxy forwards it with a port.
    validate: { ip: false },
    skip: (request) => request.path === '/health',
    handler: (_request, _response, next) =>
      next(new HttpError(429, 'rate_limited', `The limit is ${limit} requests per minute.`)),
  });
}

/** Wraps `router` in logging, security headers, request guards and JSON errors. */
export function createApp({ router, logger, rateLimitPerMinute, trustProxy }) {
  const app = express();
  app.set('trust proxy', trustProxy);
  // Only the dataset is cacheable, and its ETag is computed once per version.
  app.disable('etag');

  app.use(createRequestLogger(logger), helmet(HELMET_OPTIONS), disableCaching);
  app.use(rejectRequestBody, createRateLimiter(rateLimitPerMinute));
  app.use(router);
  app.use(rejectUnknownRoute, sendError);
  return app;
}
