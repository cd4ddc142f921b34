import type { ApiRouter } from '../../http/router';

export function registerPrivacyRoutes(_router: ApiRouter): void {}
