import type { ErrorResponse } from '@kvist/contract/errors';
import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';

import { HttpError, ThrottledError } from './errors';
import { isUnavailabilityError } from './unavailability';

// PostgreSQL's error class for values that it cannot represent, such as the year 0000.
const DATA_EXCEPTION_CLASS = '22';

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof URIError) {
    return new HttpError(400, 'invalid_input', 'The path has invalid percent-encoding');
  }
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new HttpError(400, 'invalid_input', `A value is out of range (SQLSTATE ${error.code})`);
  }
  if (isUnavailabilityError(error)) {
    return new HttpError(503, 'service_unavailable', 'The database or media store is unavailable');
  }
  return new HttpError(500, 'internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const httpError = toHttpError(error);
    if (httpError.status >= 500) {
      logger.error({ error, route: request.route?.path }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (httpError instanceof ThrottledError) {
      response.set('Retry-After', String(httpError.retryAfterSeconds));
    }
    const { status, code, message, fields } = httpError;
    response.status(status).json({ code, message, fields } satisfies ErrorResponse);
  };
}
