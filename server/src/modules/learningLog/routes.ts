import type { ApiRouter } from '../../http/router';

export function registerLearningLogRoutes(_router: ApiRouter): void {}
