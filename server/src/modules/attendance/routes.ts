import type { ApiRouter } from '../../http/router';

export function registerAttendanceRoutes(_router: ApiRouter): void {}
