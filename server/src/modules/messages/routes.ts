import type { ApiRouter } from '../../http/router';

export function registerMessageRoutes(_router: ApiRouter): void {}
