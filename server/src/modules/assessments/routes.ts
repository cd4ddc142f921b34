import type { ApiRouter } from '../../http/router';

export function registerAssessmentRoutes(_router: ApiRouter): void {}
