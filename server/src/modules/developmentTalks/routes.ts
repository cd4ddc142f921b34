import type { ApiRouter } from '../../http/router';

export function registerDevelopmentTalkRoutes(_router: ApiRouter): void {}
