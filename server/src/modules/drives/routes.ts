import type { ApiRouter } from '../../http/router';

export function registerDriveRoutes(_router: ApiRouter): void {}
