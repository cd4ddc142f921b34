import { beforeEach, expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import { buildPeriod, getDateInDays } from '../support/dates';
import { insertMatrix } from '../support/factories/assessments';
import { insertBlogPost } from '../support/factories/blog';
import { listGoals } from '../support/factories/learningLog';
import { insertPhoto } from '../support/factories/media';
import { deliverPushes, registerDevice } from '../support/factories/notifications';
import {
  buildActivity,
  buildPlan,
  insertActivity,
  insertPlan,
  insertReflection,
} from '../support/factories/plans';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let fixture, teacher, colleague, guardian;

beforeEach(async () => {
  fixture = await createFixture();
  ({ teacher, colleague, guardian } = fixture);
});

test('pages through the plans with the ended ones last', async () => {
  const ended = await insertPlan(fixture, buildPeriod(-30, -1));
  const upcoming = await insertPlan(fixture, buildPeriod(10, 40));
  const current = await insertPlan(fixture);

  const { items, nextCursor } = await getBody(guardian.get('/plans', { limit: 2 }));

  expect(items).toMatchObject([{ id: upcoming.id }, { id: current.id }]);
  expect(await listIds(guardian.get('/plans', { cursor: nextCursor }))).toEqual([ended.id]);
});

test.each([
  ['endDate', { startDate: '2027-02-01', endDate: '2027-01-31' }],
  ['title', { title: 'a'.repeat(121) }],
  ['title', { title: ' ' }],
])('returns 400 for an invalid %s', async (fieldName, fields) => {
  const response = await teacher.post('/plans', buildPlan(fixture, fields));

  expect(response.status).toBe(400);
  expect(Object.keys(response.body.fields)).toEqual([fieldName]);
});

test('returns 400 when a PATCH moves endDate before the stored startDate', async () => {
  const { id } = await insertPlan(fixture, buildPeriod(0, 0));

  const response = await teacher.patch(`/plans/${id}`, { version: 1, endDate: getDateInDays(-1) });

  expect(response.status).toBe(400);
});

test('leaves omitted fields unchanged', async () => {
  const [goal] = await listGoals(teacher);
  const { id, body, endDate } = await insertPlan(fixture, { goalIds: [goal.id] });

  const updated = await getBody(colleague.patch(`/plans/${id}`, { version: 1, title: 'Spår' }));

  expect(updated).toMatchObject({ body, endDate, status: 'published', goalIds: [goal.id] });
});

test("returns 409 for an edit that would overwrite a colleague's", async () => {
  const { id } = await insertPlan(fixture);
  await colleague.patch(`/plans/${id}`, { version: 1, title: 'Först' });

  const response = await teacher.patch(`/plans/${id}`, { version: 1, title: 'Sist' });

  expect(response.body.code).toBe('version_conflict');
});

test("returns 404 for another school's matrix", async () => {
  const matrix = await insertMatrix(fixture);

  const response = await teacher.post('/plans', buildPlan(fixture, { matrixId: matrix.id }));

  expect(response.status).toBe(404);
});

test('shows a family that joins only the plans that have not ended', async () => {
  await fixture.changeRoster({ child: { group: 'departmentGroup' } });
  await insertPlan(fixture, buildPeriod(-30, -1));
  const current = await insertPlan(fixture);
  await fixture.changeRoster({});

  expect(await listIds(guardian.get('/plans'))).toEqual([current.id]);
});

test('notifies a guardian once, when the draft is published', async () => {
  await registerDevice(guardian);
  const { id } = await insertPlan(fixture, { status: 'draft' });

  await teacher.patch(`/plans/${id}`, { version: 1, status: 'published' });
  await teacher.patch(`/plans/${id}`, { version: 2, status: 'published', title: 'Spår' });

  expect(await deliverPushes(server, guardian)).toMatchObject([{ data: { kind: 'plan', id } }]);
});

test('tells only staff whether a plan is evaluated', async () => {
  const plan = await insertPlan(fixture);
  await insertReflection(fixture, plan, { kind: 'evaluation' });

  expect(await getBody(colleague.get(`/plans/${plan.id}`))).toHaveProperty('isEvaluated', true);
  expect(await getBody(guardian.get(`/plans/${plan.id}`))).not.toHaveProperty('isEvaluated');
});

test('exports no photo that only one family may see', async () => {
  const photo = await insertPhoto(teacher);
  const photoTags = { [photo.id]: [fixture.child.id] };
  const { id } = await insertPlan(fixture, { mediaIds: [photo.id], photoTags });

  expect((await getBody(guardian.get(`/plans/${id}`))).mediaIds).toEqual([photo.id]);
  expect((await getBody(guardian.get(`/plans/${id}/export`))).mediaIds).toEqual([]);
});

test('restores a deleted plan with its reflections', async () => {
  const plan = await insertPlan(fixture);
  const { id } = await insertReflection(fixture, plan);
  await getBody(teacher.delete(`/plans/${plan.id}`));

  await colleague.post(`/plans/${plan.id}/restore`);

  expect(await listIds(teacher.get('/plan-reflections', { planId: plan.id }))).toEqual([id]);
});

test('copies activities to the same weekdays of the new period, not done', async () => {
  const source = await insertPlan(fixture, { startDate: '2027-01-11', endDate: '2027-02-26' });
  await insertActivity(fixture, source, { date: '2027-01-12', isDone: true });
  await insertActivity(fixture, source, { date: '2027-02-25' });

  const period = { startDate: '2027-09-01', endDate: '2027-09-30' };
  const copy = await insertPlan(fixture, { ...period, copyActivitiesFromId: source.id });

  expect((await getBody(teacher.get('/plan-activities', { planId: copy.id }))).items).toMatchObject(
    [
      { date: '2027-09-07', isDone: false },
      { date: '2027-09-30', isDone: false },
    ]
  );
});

test('lists the activities between two dates in date order', async () => {
  const plan = await insertPlan(fixture);
  const [, last, first] = await Promise.all(
    [-1, 6, 0, 7].map(offset => insertActivity(fixture, plan, { date: getDateInDays(offset) }))
  );

  const query = { from: getDateInDays(0), to: getDateInDays(6) };

  expect(await listIds(teacher.get('/plan-activities', query))).toEqual([first.id, last.id]);
});

test("returns 404 when the responsible user is not on the group's staff", async () => {
  const activity = buildActivity(await insertPlan(fixture), { responsibleUserId: guardian.id });

  expect((await teacher.post('/plan-activities', activity)).status).toBe(404);
});

test('purges a deleted plan with its reflections after 30 days, and keeps its posts', async () => {
  const plan = await insertPlan(fixture);
  const reflection = await insertReflection(fixture, plan);
  const post = await insertBlogPost(fixture, { planId: plan.id });
  await getBody(teacher.delete(`/plans/${plan.id}`));
  server.clock.advanceDays(31);

  await server.runJobs('purgeDeletedPlans');

  const ids = [plan.id, reflection.id, post.id];
  expect(await server.db('records').whereIn('id', ids).pluck('id')).toEqual([post.id]);
});

test("keeps a colleague's edit when a done mark has an older version", async () => {
  const fixture = await createFixture();
  const { id, version } = await insertActivity(fixture, await insertPlan(fixture));
  const path = `/plan-activities/${id}`;
  await getBody(fixture.colleague.patch(path, { version, title: 'Pulka' }));

  const activity = await getBody(fixture.teacher.patch(path, { version, isDone: true }));

  expect(activity).toMatchObject({ title: 'Pulka', isDone: true });
});
