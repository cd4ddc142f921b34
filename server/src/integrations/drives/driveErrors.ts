import { HttpError } from '../../http/errors';

/** The provider refused a token, or the user has none. */
export class ReconnectRequiredError extends HttpError {
  constructor() {
    super(403, 'reconnect_required', 'The drive grant is missing, revoked or expired');
  }
}

/** A rate limit, an outage or a network failure. The same request can succeed later. */
export class DriveUnavailableError extends HttpError {
  constructor(readonly retryAfterMs: number = 0) {
    super(503, 'drive_unavailable', 'The drive is unreachable or rate limited');
  }
}

/** The item is missing or not downloadable, or a policy or quota blocks it. */
export class DriveRefusedError extends HttpError {
  constructor(reason: string) {
    super(409, 'drive_refused', `The drive refused the request with reason (${reason})`);
  }
}
