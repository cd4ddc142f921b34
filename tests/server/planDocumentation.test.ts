import { extractPlainText } from '@kvist/contract/richText';
import { addDaysToDate } from '@kvist/contract/time';
import { getIsoWeek, getMondayOfDate } from '@kvist/contract/weeks';
import { beforeEach, expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import { buildPeriod, getDateInDays } from '../support/dates';
import { insertMatrix } from '../support/factories/assessments';
import { insertAssignment, insertSubmittedSubmission } from '../support/factories/assignments';
import { insertBlogPost, insertPhotoPost } from '../support/factories/blog';
import {
  buildLogEntry,
  insertLogBatch,
  insertLogEntry,
  listGoals,
  listLogEntries,
  updateLogEntry,
} from '../support/factories/learningLog';
import { insertPhoto } from '../support/factories/media';
import {
  insertActivity,
  insertPlan,
  insertReflection,
  insertSchoolPlan,
} from '../support/factories/plans';
import { createFixture } from '../support/server/fixture';

let fixture, teacher, guardian, child, plan, planId;

beforeEach(async () => {
  fixture = await createFixture();
  ({ teacher, guardian, child } = fixture);
  plan = await insertPlan(fixture);
  planId = plan.id;
});

function getOverview(actor, id = planId) {
  return getBody(actor.get(`/plans/${id}/overview`));
}

function getTermReport() {
  return getBody(teacher.get('/term-report', { groupId: plan.groupId, ...buildPeriod(-20, 0) }));
}

test("links a post's log copies to its plan", async () => {
  await insertBlogPost(fixture, { planId, copyToLogs: true, childIds: [child.id] });

  expect(await listLogEntries(guardian, child)).toMatchObject([{ planId, planTitle: plan.title }]);
});

test("unlinks a batch's copies with applyToCopies", async () => {
  const [entry] = await insertLogBatch(fixture, { planId });

  await updateLogEntry(teacher, entry, { planId: null, applyToCopies: true });

  expect((await getOverview(teacher)).documentationCount).toBe(0);
});

test('counts a post with copies once, and a batch once', async () => {
  const [goal] = await listGoals(teacher);
  const link = { planId, goalIds: [goal.id] };
  await insertBlogPost(fixture, { ...link, copyToLogs: true, childIds: [child.id] });
  await insertLogBatch(fixture, link);

  expect(await getOverview(teacher)).toMatchObject({
    documentationCount: 2,
    countByGoalId: { [goal.id]: 2 },
  });
});

test('shows a family only the documentation that it can read, and no children', async () => {
  const ownEntry = await insertLogEntry(teacher, child, { planId });
  await insertLogEntry(teacher, fixture.otherChild, { planId });
  await insertBlogPost(fixture, { planId, status: 'draft' });

  expect(await listIds(guardian.get(`/plans/${planId}/documentation`))).toEqual([ownEntry.id]);
  expect(await getOverview(guardian)).toEqual({
    documentationCount: 1,
    countByGoalId: {},
    assignments: [],
  });
});

test.each([
  ['has a log entry', () => insertLogEntry(teacher, child, { planId })],
  ['is selected in a post', () => insertBlogPost(fixture, { planId, childIds: [child.id] })],
  ['is tagged in a post', () => insertPhotoPost(fixture, [child], { planId })],
])('counts a child who %s as a participant', async (_, insertDocumentation) => {
  await insertDocumentation();

  expect((await getOverview(teacher)).children).toMatchObject([
    { id: child.id, hasParticipated: true },
    { id: fixture.otherChild.id, hasParticipated: false },
  ]);
});

test('counts a student who submits a linked assignment as a participant', async () => {
  const { id } = await insertSchoolPlan(fixture);
  await insertSubmittedSubmission(fixture.student, await insertAssignment(fixture, { planId: id }));

  expect((await getOverview(fixture.schoolTeacher, id)).children).toMatchObject([
    { id: fixture.student.id, hasParticipated: true },
    { id: fixture.classmate.id, hasParticipated: false },
  ]);
});

test("hides a draft plan's id and title on a published post", async () => {
  const draft = await insertPlan(fixture, { status: 'draft' });
  const { id } = await insertBlogPost(fixture, { planId: draft.id });

  expect(await getBody(guardian.get(`/blog-posts/${id}`))).toMatchObject({
    planId: null,
    planTitle: null,
  });
});

test('returns 404 for a planId that the author cannot read', async () => {
  const draft = await insertPlan(fixture, { status: 'draft' });

  const response = await guardian.post('/log-entries', buildLogEntry(child, { planId: draft.id }));

  expect(response.status).toBe(404);
});

test('keeps the link of a post that is edited while its plan is deleted', async () => {
  const { id } = await insertBlogPost(fixture, { planId });
  await teacher.delete(`/plans/${planId}`);

  await getBody(teacher.patch(`/blog-posts/${id}`, { version: 1, planId: null }));
  await teacher.post(`/plans/${planId}/restore`);

  expect(await listIds(teacher.get(`/plans/${planId}/documentation`))).toEqual([id]);
});

test.each([
  ['published', 200],
  ['draft', 404],
])("answers a family's request for a %s plan's matrix with %i", async (status, expectedStatus) => {
  const matrix = await insertMatrix(fixture);
  await insertSchoolPlan(fixture, { status, matrixId: matrix.id });

  expect((await fixture.studentGuardian.get(`/matrices/${matrix.id}`)).status).toBe(expectedStatus);
});

test('puts only the ended plans without an evaluation on Home', async () => {
  const reflected = await insertPlan(fixture, buildPeriod(-9, -1));
  const evaluated = await insertPlan(fixture, buildPeriod(-9, -1));
  await insertReflection(fixture, reflected);
  await insertReflection(fixture, evaluated, { kind: 'evaluation' });

  expect((await getBody(teacher.get('/feed'))).unevaluatedPlans).toMatchObject([
    { id: reflected.id },
  ]);
});

test("summarizes next week's activities of published plans for a weekly letter", async () => {
  const today = getDateInDays(0);
  const date = addDaysToDate(getMondayOfDate(today), 8);
  await insertActivity(fixture, plan, { date, title: 'Gipsavtryck' });
  await insertActivity(fixture, plan, { date: today });
  await insertActivity(fixture, await insertPlan(fixture, { status: 'draft' }), { date });

  const query = { groupId: plan.groupId, ...getIsoWeek(today) };
  const { items } = await getBody(teacher.get('/weekly-letter-templates', query));

  expect(extractPlainText(items[0].body)).toBe(
    `Planerat vecka ${getIsoWeek(date).week}\nTisdag: Gipsavtryck`
  );
});

test("reports the period's published plans with their evaluations", async () => {
  await insertPlan(fixture, buildPeriod(-40, -21));
  await insertPlan(fixture, { status: 'draft' });
  await insertReflection(fixture, plan);
  const evaluation = await insertReflection(fixture, plan, { kind: 'evaluation' });

  expect((await getTermReport()).plans).toMatchObject([{ id: planId, evaluations: [evaluation] }]);
});

test('reports plans and unlinked documentation per goal area', async () => {
  const [goal] = await listGoals(teacher);
  await insertPlan(fixture, { goalIds: [goal.id] });
  await insertLogBatch(fixture, { goalIds: [goal.id] });

  expect((await getTermReport()).areas[0]).toMatchObject({
    area: goal.area,
    planCount: 1,
    documentationCount: 1,
  });
});

test('offers the report only photos that every family may see', async () => {
  const { photo } = await insertPhotoPost(fixture, [], { planId });
  await insertPhotoPost(fixture, [child], { planId });
  await insertLogEntry(teacher, child, { planId, mediaIds: [(await insertPhoto(teacher)).id] });

  expect((await getTermReport()).plans[0].photos).toMatchObject([{ id: photo.id }]);
});
