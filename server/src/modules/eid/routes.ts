import type { ApiRouter } from '../../http/router';

export function registerEidRoutes(_router: ApiRouter): void {}
