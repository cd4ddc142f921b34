import { GROUP_ADULTS, GROUP_STAFF } from './actorGroups';
import { buildPeriod } from '../../support/dates';
import { insertPhoto } from '../../support/factories/media';
import {
  buildActivity,
  buildPlan,
  buildReflection,
  insertActivity,
  insertPlan,
  insertReflection,
  insertSchoolPlan,
} from '../../support/factories/plans';

const CLASS_READERS = [
  'schoolTeacher',
  'student',
  'studentGuardian',
  'classmate',
  'classmateGuardian',
];

function createPlanCase(method, suffix, allowed, { status = 'published', body } = {}) {
  async function prepare(fixture) {
    const { id } = await insertPlan(fixture, { status });
    return { send: actor => actor[method](`/plans/${id}${suffix}`, body) };
  }
  return { route: `${method.toUpperCase()} /plans/{id}${suffix}`, allowed, prepare };
}

function createReadCases(status, allowed) {
  return [
    ...['', '/overview', '/documentation', '/export'].map(suffix =>
      createPlanCase('get', suffix, allowed, { status })
    ),
    {
      route: 'GET /plans',
      allowed,
      prepare: async fixture => ({
        secret: (await insertPlan(fixture, { status })).id,
        send: actor => actor.get('/plans'),
      }),
    },
    {
      route: 'GET /media/{id}',
      allowed,
      async prepare(fixture) {
        const photo = await insertPhoto(fixture.teacher);
        await insertPlan(fixture, { status, mediaIds: [photo.id] });
        return { send: actor => actor.get(`/media/${photo.id}`) };
      },
    },
  ];
}

/** Every route of a collection that only the group's staff reach, even in a published plan. */
function createItemCases(path, buildItem, insertItem) {
  const sendByRoute = {
    [`GET ${path}`]: (actor, item) => actor.get(path, { planId: item.planId }),
    [`POST ${path}`]: (actor, item) => actor.post(path, buildItem({ id: item.planId })),
    [`GET ${path}/{id}`]: (actor, item) => actor.get(`${path}/${item.id}`),
    [`PATCH ${path}/{id}`]: (actor, item) => actor.patch(`${path}/${item.id}`, { version: 1 }),
    [`DELETE ${path}/{id}`]: (actor, item) => actor.delete(`${path}/${item.id}`),
  };
  return Object.entries(sendByRoute).map(([route, send]) => ({
    route,
    allowed: GROUP_STAFF,
    async prepare(fixture) {
      const item = await insertItem(fixture, await insertPlan(fixture));
      return { secret: route === `GET ${path}` && item.id, send: actor => send(actor, item) };
    },
  }));
}

export const CASES = [
  ...createReadCases('published', GROUP_ADULTS),
  ...createReadCases('draft', GROUP_STAFF),
  {
    route: 'GET /plans/{id}',
    allowed: CLASS_READERS,
    async prepare(fixture) {
      const { id } = await insertSchoolPlan(fixture);
      return { send: actor => actor.get(`/plans/${id}`) };
    },
  },
  {
    route: 'POST /plans',
    allowed: GROUP_STAFF,
    prepare: fixture => ({ send: actor => actor.post('/plans', buildPlan(fixture)) }),
  },
  createPlanCase('patch', '', GROUP_STAFF, { body: { version: 1, title: 'Ny' } }),
  createPlanCase('delete', '', GROUP_STAFF),
  createPlanCase('post', '/restore', GROUP_STAFF),
  {
    route: 'GET /term-report',
    allowed: GROUP_STAFF,
    prepare: ({ groupIds }) => ({
      send: actor => actor.get('/term-report', { groupId: groupIds.group, ...buildPeriod(-9, 0) }),
    }),
  },
  {
    route: 'GET /feed',
    allowed: GROUP_STAFF,
    async prepare(fixture) {
      const plan = await insertPlan(fixture, buildPeriod(-9, -1));
      await insertActivity(fixture, plan);
      return { secret: plan.id, send: actor => actor.get('/feed') };
    },
  },
  ...createItemCases('/plan-activities', buildActivity, insertActivity),
  ...createItemCases('/plan-reflections', buildReflection, insertReflection),
];
