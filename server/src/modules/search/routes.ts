import type { ApiRouter } from '../../http/router';

export function registerSearchRoutes(_router: ApiRouter): void {}
