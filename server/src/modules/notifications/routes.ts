import type { ApiRouter } from '../../http/router';

export function registerNotificationRoutes(_router: ApiRouter): void {}
