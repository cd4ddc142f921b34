import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './context';
import { createErrorHandler } from './http/errorHandler';
import { NotFoundError } from './http/errors';
import { parseJsonBody } from './http/input';
import { createRequestLogger } from './http/requestLogger';
import { createApiRouter } from './http/router';
import { SERVER_MODULES } from './modules/registry';

export function createApp(dependencies: Dependencies): Express {
  const router = createApiRouter(dependencies);
  for (const serverModule of SERVER_MODULES) serverModule.registerRoutes?.(router);

  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger));
  // The app's WebViews load signed media URLs from a file:// origin. The API uses no cookies.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors({ maxAge: 7200 }));
  app.use(parseJsonBody);
  app.use(router.expressRouter);
  app.use(request => {
    throw new NotFoundError('route', `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
