import { scopeQuerySchema } from '@kvist/contract/common';
import { feedSchema } from '@kvist/contract/feed';

import { getFeed } from './service';
import { PERMISSIONS } from '../../access/permissions';
import { registerRoute, type ApiRouter } from '../../http/router';

export function registerFeedRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/feed',
      permission: PERMISSIONS.readFeed,
      schemas: { query: scopeQuerySchema, response: feedSchema },
    },
    (context, { query }) => getFeed(context, query)
  );
}
