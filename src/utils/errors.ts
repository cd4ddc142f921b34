/** An error whose `code` has a translation under `errors`. `status` is set for HTTP responses. */
export class AppError extends Error {
  readonly code: string;
  readonly status?: number;

  constructor(code: string, message: string, status?: number) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof AppError ? error.code : 'unknown';
}

export function getErrorStatus(error: unknown): number | undefined {
  return error instanceof AppError ? error.status : undefined;
}

/** True when the same request can succeed later without a change. */
export function isTransientError(error: unknown): boolean {
  const status = getErrorStatus(error);
  if (status === undefined) return ['network', 'timeout'].includes(getErrorCode(error));
  return status >= 500 || status === 408 || status === 429;
}

export function isAccessError(error: unknown): boolean {
  // A dead cloud drive grant says nothing about the user's access to Kvist's records.
  if (getErrorCode(error) === 'reconnect_required') return false;
  const status = getErrorStatus(error);
  return status === 403 || status === 404;
}
