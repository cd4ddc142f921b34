import { getBody, listIds, TEST_PASSWORD } from '../../support/actors';

const createAdminCase = (route, getPath) => ({
  route,
  allowed: ['admin'],
  prepare: fixture => ({ send: actor => actor.get(getPath(fixture)) }),
});

export const SELF_SERVICE_ROUTES = ['GET /me/sessions'];

export const CASES = [
  createAdminCase('GET /roster', () => '/roster'),
  createAdminCase('GET /roster/groups', () => '/roster/groups'),
  createAdminCase('GET /roster/groups/{id}', ({ groupIds }) => `/roster/groups/${groupIds.group}`),
  createAdminCase('GET /roster/people', () => '/roster/people'),
  createAdminCase('GET /roster/people/{id}', ({ child }) => `/roster/people/${child.id}`),
  createAdminCase('GET /audit-events', () => '/audit-events'),
  // The fixture's school has no administrator, so nobody may read its class or student.
  {
    route: 'GET /roster/groups/{id}',
    allowed: [],
    prepare: ({ groupIds }) => ({ send: actor => actor.get(`/roster/groups/${groupIds.class}`) }),
  },
  {
    route: 'GET /roster/people/{id}',
    allowed: [],
    prepare: ({ student }) => ({ send: actor => actor.get(`/roster/people/${student.id}`) }),
  },
  {
    route: 'DELETE /me/sessions/{id}',
    allowed: ['guardian'],
    async prepare({ guardian }) {
      await getBody(
        guardian.post('/auth/password', { username: guardian.username, password: TEST_PASSWORD })
      );
      const [, sessionId] = await listIds(guardian.get('/me/sessions'));
      return { send: actor => actor.delete(`/me/sessions/${sessionId}`) };
    },
  },
];
