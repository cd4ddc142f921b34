import { buildHomework, insertHomework } from '../../support/factories/homework';
import { insertPhoto } from '../../support/factories/media';

const WRITERS = ['schoolTeacher'];
const READERS = [...WRITERS, 'student', 'studentGuardian', 'classmate', 'classmateGuardian'];

function createHomeworkCase(method, suffix, allowed, body?) {
  async function prepare(fixture) {
    const { id } = await insertHomework(fixture);
    return { send: actor => actor[method](`/homework/${id}${suffix}`, body) };
  }
  return { route: `${method.toUpperCase()} /homework/{id}${suffix}`, allowed, prepare };
}

export const CASES = [
  ...['/feed', '/homework'].map(path => ({
    route: `GET ${path}`,
    allowed: READERS,
    prepare: async fixture => ({
      secret: (await insertHomework(fixture)).id,
      send: actor => actor.get(path),
    }),
  })),
  {
    route: 'POST /homework',
    allowed: WRITERS,
    prepare: fixture => ({ send: actor => actor.post('/homework', buildHomework(fixture)) }),
  },
  {
    route: 'GET /media/{id}',
    allowed: READERS,
    async prepare(fixture) {
      const photo = await insertPhoto(fixture.schoolTeacher);
      await insertHomework(fixture, { mediaIds: [photo.id] });
      return { send: actor => actor.get(`/media/${photo.id}`) };
    },
  },
  createHomeworkCase('get', '', READERS),
  createHomeworkCase('patch', '', WRITERS, { version: 1, title: 'Ny' }),
  createHomeworkCase('delete', '', WRITERS),
  createHomeworkCase('post', '/restore', WRITERS),
];
