import { searchQuerySchema, searchResultPageSchema } from '@kvist/contract/search';

import { listSearchResults } from './service';
import { SEARCH_PERMISSIONS } from '../../access/search';
import { registerRoute, type ApiRouter } from '../../http/router';

export function registerSearchRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/search',
      permission: SEARCH_PERMISSIONS.search,
      schemas: { query: searchQuerySchema, response: searchResultPageSchema },
    },
    (context, { query }) => listSearchResults(context, query)
  );
}
