import type { AuthSessionService } from '../../src/services/device/authSession';

export function createBrowserAuthSession(): AuthSessionService {
  return {};
}
