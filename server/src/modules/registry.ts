import type { ApiRouter } from '../http/router';
import type { Job } from '../jobs/job';
import { registerAdminRoutes } from './admin/routes';
import { registerAssessmentRoutes } from './assessments/routes';
import { ASSIGNMENT_JOBS } from './assignments/jobs';
import { registerAssignmentRoutes } from './assignments/routes';
import { registerAttendanceRoutes } from './attendance/routes';
import { registerAuditRoutes } from './audit/routes';
import { registerAuthRoutes } from './auth/routes';
import { BLOG_JOBS } from './blog/jobs';
import { registerBlogRoutes } from './blog/routes';
import { registerCommentRoutes } from './comments/routes';
import { registerDevelopmentTalkRoutes } from './developmentTalks/routes';
import { registerDeviceSessionRoutes } from './deviceSessions/routes';
import { registerDriveRoutes } from './drives/routes';
import { registerEidRoutes } from './eid/routes';
import { registerFeedRoutes } from './feed/routes';
import { registerGoalRoutes } from './goals/routes';
import { HOMEWORK_JOBS } from './homework/jobs';
import { registerHomeworkRoutes } from './homework/routes';
import { LEARNING_LOG_JOBS } from './learningLog/jobs';
import { registerLearningLogRoutes } from './learningLog/routes';
import { registerMediaRoutes } from './media/routes';
import { registerMessageRoutes } from './messages/routes';
import { NOTIFICATION_JOBS } from './notifications/jobs';
import { registerNotificationRoutes } from './notifications/routes';
import { registerPeopleRoutes } from './people/routes';
import { PHOTO_PERMISSION_JOBS } from './photoPermission/jobs';
import { registerPhotoPermissionRoutes } from './photoPermission/routes';
import { PLAN_JOBS } from './plans/jobs';
import { registerPlanRoutes } from './plans/routes';
import { PRIVACY_JOBS } from './privacy/jobs';
import { registerPrivacyRoutes } from './privacy/routes';
import { RETENTION_JOBS } from './retention/jobs';
import { registerSearchRoutes } from './search/routes';
import { registerSystemRoutes } from './system/routes';
import { registerUnassignedMediaRoutes } from './unassignedMedia/routes';
import { WEEKLY_LETTER_JOBS } from './weeklyLetters/jobs';
import { registerWeeklyLetterRoutes } from './weeklyLetters/routes';

interface ServerModule {
  registerRoutes?: (router: ApiRouter) => void;
  jobs?: Job[];
}

export const SERVER_MODULES: ServerModule[] = [
  { registerRoutes: registerAuthRoutes },
  { registerRoutes: registerBlogRoutes, jobs: BLOG_JOBS },
  { registerRoutes: registerCommentRoutes },
  { registerRoutes: registerFeedRoutes },
  { registerRoutes: registerMediaRoutes },
  { registerRoutes: registerPeopleRoutes },
  { registerRoutes: registerPhotoPermissionRoutes, jobs: PHOTO_PERMISSION_JOBS },
  { registerRoutes: registerSystemRoutes },
  { registerRoutes: registerUnassignedMediaRoutes },
  { registerRoutes: registerGoalRoutes },
  { registerRoutes: registerMessageRoutes },
  { registerRoutes: registerAttendanceRoutes },
  { registerRoutes: registerAssignmentRoutes, jobs: ASSIGNMENT_JOBS },
  { registerRoutes: registerHomeworkRoutes, jobs: HOMEWORK_JOBS },
  { registerRoutes: registerWeeklyLetterRoutes, jobs: WEEKLY_LETTER_JOBS },
  { registerRoutes: registerDevelopmentTalkRoutes },
  { registerRoutes: registerAssessmentRoutes },
  { registerRoutes: registerLearningLogRoutes, jobs: LEARNING_LOG_JOBS },
  { registerRoutes: registerNotificationRoutes, jobs: NOTIFICATION_JOBS },
  { registerRoutes: registerEidRoutes },
  { registerRoutes: registerDriveRoutes },
  { registerRoutes: registerAdminRoutes },
  { registerRoutes: registerAuditRoutes },
  { registerRoutes: registerDeviceSessionRoutes },
  { jobs: RETENTION_JOBS },
  { registerRoutes: registerPlanRoutes, jobs: PLAN_JOBS },
  { registerRoutes: registerSearchRoutes },
  { registerRoutes: registerPrivacyRoutes, jobs: PRIVACY_JOBS },
];
