import { CHILD_GUARDIANS, GROUP_READERS, GROUP_STAFF } from './actorGroups';

export const SELF_SERVICE_ROUTES = [
  'GET /health',
  'GET /config',
  'GET /openapi.json',
  'POST /auth/password',
  'POST /auth/activate',
  'DELETE /auth/session',
  'GET /me',
  'PATCH /me',
  'PUT /me/password',
];

export const CASES = [
  {
    route: 'GET /groups',
    allowed: [...GROUP_READERS, 'admin'],
    prepare: ({ groupIds }) => ({ secret: groupIds.group, send: actor => actor.get('/groups') }),
  },
  {
    route: 'GET /groups',
    allowed: GROUP_STAFF,
    prepare: ({ child }) => ({ secret: child.id, send: actor => actor.get('/groups') }),
  },
  {
    route: 'GET /users',
    allowed: GROUP_STAFF,
    prepare: ({ groupIds }) => ({
      send: actor => actor.get('/users', { groupId: groupIds.group }),
    }),
  },
  {
    route: 'GET /children',
    allowed: CHILD_GUARDIANS,
    prepare: ({ child }) => ({ secret: child.id, send: actor => actor.get('/children') }),
  },
  {
    route: 'POST /users/{id}/activation-code',
    allowed: GROUP_STAFF,
    prepare: ({ guardian }) => ({
      send: actor => actor.post(`/users/${guardian.id}/activation-code`),
    }),
  },
];
