import {
  rosterGroupDetailSchema,
  rosterGroupPageSchema,
  rosterPersonDetailSchema,
  rosterPersonPageSchema,
  rosterPersonQuerySchema,
  schoolOverviewSchema,
} from '@kvist/contract/admin';
import { idParamsSchema } from '@kvist/contract/common';

import { getRosterGroup, listRosterGroups } from './groupQueries';
import { getSchoolOverview, listRosterPeople } from './peopleQueries';
import { getRosterPerson } from './personDetail';
import { ADMIN_PERMISSIONS } from '../../access/admin';
import { toSinglePage } from '../../db/pagination';
import { registerRoute, type ApiRouter } from '../../http/router';

export function registerAdminRoutes(router: ApiRouter): void {
  const permission = ADMIN_PERMISSIONS.readRoster;

  registerRoute(
    router,
    { method: 'get', path: '/roster', permission, schemas: { response: schoolOverviewSchema } },
    getSchoolOverview
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/roster/groups',
      permission,
      schemas: { response: rosterGroupPageSchema },
    },
    async context => toSinglePage(await listRosterGroups(context))
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/roster/groups/:id',
      permission,
      schemas: { params: idParamsSchema, response: rosterGroupDetailSchema },
    },
    (context, { params }) => getRosterGroup(context, params.id)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/roster/people',
      permission,
      schemas: { query: rosterPersonQuerySchema, response: rosterPersonPageSchema },
    },
    (context, { query }) => listRosterPeople(context, query)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/roster/people/:id',
      permission,
      schemas: { params: idParamsSchema, response: rosterPersonDetailSchema },
    },
    (context, { params }) => getRosterPerson(context, params.id)
  );
}
