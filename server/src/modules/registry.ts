import type { ApiRouter } from '../http/router';
import type { Job } from '../jobs/job';
import { registerAuthRoutes } from './auth/routes';
import { BLOG_JOBS } from './blog/jobs';
import { registerBlogRoutes } from './blog/routes';
import { registerCommentRoutes } from './comments/routes';
import { registerFeedRoutes } from './feed/routes';
import { registerMediaRoutes } from './media/routes';
import { registerPeopleRoutes } from './people/routes';
import { PHOTO_PERMISSION_JOBS } from './photoPermission/jobs';
import { registerPhotoPermissionRoutes } from './photoPermission/routes';
import { registerSystemRoutes } from './system/routes';
import { registerUnassignedMediaRoutes } from './unassignedMedia/routes';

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
];
