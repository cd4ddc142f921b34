import type { ApiRouter } from '../../http/router';

export function registerHomeworkRoutes(_router: ApiRouter): void {}
