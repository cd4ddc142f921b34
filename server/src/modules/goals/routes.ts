import type { ApiRouter } from '../../http/router';

export function registerGoalRoutes(_router: ApiRouter): void {}
