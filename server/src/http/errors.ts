export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>
  ) {
    super(message);
  }
}

export class ValidationError extends HttpError {
  constructor(fields: Record<string, string>, code: string = 'invalid_input') {
    const details = Object.entries(fields).map(([path, message]) => `${path}: ${message}`);
    super(400, code, details.join('; '), fields);
  }
}

export class UnauthorizedError extends HttpError {
  constructor(code: string, message: string) {
    super(401, code, message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(code: string, message: string) {
    super(403, code, message);
  }
}

/** Thrown for missing and for out-of-scope records alike. */
export class NotFoundError extends HttpError {
  constructor(
    parameterName: string,
    readonly value: string
  ) {
    super(404, 'not_found', `${parameterName} (${value}) was not found`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, message: string) {
    super(409, code, message);
  }
}

export class ThrottledError extends HttpError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, 'throttled', `Too many failed attempts; retry after ${retryAfterSeconds} seconds`);
  }
}
