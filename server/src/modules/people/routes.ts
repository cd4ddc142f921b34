import {
  groupFilterSchema,
  groupMemberPageSchema,
  groupPageSchema,
  linkedChildPageSchema,
} from '@kvist/contract/people';

import { listGroupMembers, listGroups, listLinkedChildren } from './queries';
import { PERMISSIONS } from '../../access/permissions';
import { narrowContext } from '../../access/scope';
import { toSinglePage } from '../../db/pagination';
import { registerRoute, type ApiRouter } from '../../http/router';

export function registerPeopleRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/groups',
      permission: PERMISSIONS.listGroups,
      schemas: { response: groupPageSchema },
    },
    async context => toSinglePage(await listGroups(context))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/users',
      permission: PERMISSIONS.listGroupMembers,
      schemas: { query: groupFilterSchema, response: groupMemberPageSchema },
    },
    async (context, { query }) =>
      toSinglePage(await listGroupMembers(narrowContext(context, query)))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/children',
      permission: 'signedIn',
      schemas: { response: linkedChildPageSchema },
    },
    async context => toSinglePage(await listLinkedChildren(context))
  );
}
