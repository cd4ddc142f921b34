import { randomUUID } from 'node:crypto';

import { runAuthorization, connectDrive, createPkcePair } from '../../support/authorization';
import { FIXTURE_PEOPLE } from '../../support/server/fixtureRoster';

const DRIVE_USERS = Object.keys(FIXTURE_PEOPLE).filter(
  key => !['child', 'admin'].includes(FIXTURE_PEOPLE[key].role)
);

function withConnectedTeacher(request) {
  return async ({ teacher }) => {
    await connectDrive(teacher, 'google');
    return request;
  };
}

export const SELF_SERVICE_ROUTES = ['GET /drives/{provider}/callback'];

export const CASES = [
  {
    route: 'GET /drives',
    allowed: ['teacher'],
    prepare: withConnectedTeacher({ secret: '"connected"', send: actor => actor.get('/drives') }),
  },
  {
    route: 'POST /drives/{provider}/start',
    allowed: DRIVE_USERS,
    prepare() {
      const body = { codeChallenge: createPkcePair().codeChallenge, state: 'app-state' };
      return { send: actor => actor.post('/drives/google/start', body) };
    },
  },
  {
    route: 'DELETE /drives/{provider}/connection',
    allowed: DRIVE_USERS,
    prepare: () => ({ send: actor => actor.delete('/drives/google/connection') }),
  },
  {
    route: 'POST /drives/{provider}/complete',
    allowed: ['teacher'],
    async prepare({ teacher }) {
      const completion = await runAuthorization(teacher, '/drives/google');
      return { send: actor => actor.post('/drives/google/complete', completion) };
    },
  },
  {
    route: 'GET /drives/{provider}/files',
    allowed: ['teacher'],
    prepare: withConnectedTeacher({ send: actor => actor.get('/drives/google/files') }),
  },
  {
    route: 'POST /drives/{provider}/imports',
    allowed: ['teacher'],
    prepare: withConnectedTeacher({
      send: actor => actor.post('/drives/google/imports', { id: randomUUID(), fileId: 'menu' }),
    }),
  },
];
