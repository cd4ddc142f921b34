import type { ApiRouter } from '../../http/router';

export function registerAdminRoutes(_router: ApiRouter): void {}
