import type { ApiRouter } from '../../http/router';

export function registerAssignmentRoutes(_router: ApiRouter): void {}
