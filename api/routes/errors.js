/** An error whose `code` (stable, see docs/api.md) and `message` are sent to the client. */
export class HttpError extends Error {
  name = 'HttpError';

  constructor(status, code, message, options) {
    super(message, options);
    this.status = status;
    this.code = code;
  }
}

export function throwDatabaseUnavailable(cause) {
  throw new HttpError(503, 'database_unavailable', 'The database is unreachable.', { cause });
}

/** The Express error handler. Details of an unexpected error go to the log only. */
export function sendError(error, _request, response, _next) {
  const { status, code, message } =
    error instanceof HttpError
      ? error
      : { status: 500, code: 'internal_error', message: 'The request failed unexpectedly.' };
  // pino-http logs `response.err` with the request.
  if (status >= 500) response.err = error.cause ?? error;
  response.status(status).json({ error: { code, message } });
}
