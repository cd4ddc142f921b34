import type { ApiRouter } from '../../http/router';

export function registerWeeklyLetterRoutes(_router: ApiRouter): void {}
