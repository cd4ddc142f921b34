import type { ApiRouter } from '../../http/router';

export function registerPlanRoutes(_router: ApiRouter): void {}
