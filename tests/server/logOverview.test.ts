import { randomUUID } from 'node:crypto';

import { toSchoolMonth } from '@kvist/contract/months';
import { expect, test } from 'vitest';

import { getBody } from '../support/actors';
import { getDateInDays } from '../support/dates';
import { insertBlogPost } from '../support/factories/blog';
import { findGoal, insertLogBatch, insertLogEntry } from '../support/factories/learningLog';
import { createFixture } from '../support/server/fixture';

const AREA = 'Matematik';

async function getAreaCounts(actor, query) {
  const { areas } = await getBody(actor.get('/log-overview', query));
  return areas.find(({ area }) => area === AREA).counts;
}

async function insertCopiedDocumentation(fixture) {
  const goalIds = [(await findGoal(fixture.teacher, AREA)).id];
  const childIds = [fixture.child.id, fixture.otherChild.id];
  await insertBlogPost(fixture, { goalIds, childIds, copyToLogs: true });
  await insertLogBatch(fixture, { goalIds });
}

test('counts the days since the last entry that was not written at home', async () => {
  const { teacher, guardian, child, groupIds } = await createFixture();
  await insertLogEntry(teacher, child, { occurredOn: getDateInDays(-9) });
  await insertLogEntry(teacher, child, { status: 'draft' });
  await insertLogEntry(guardian, child);

  const { children } = await getBody(teacher.get('/log-overview', { groupId: groupIds.group }));

  expect(children[0]).toMatchObject({ childId: child.id, daysWithoutEntry: 9 });
});

test("counts all of a log's published entries on its first page", async () => {
  const { teacher, guardian, child } = await createFixture();
  await insertLogEntry(teacher, child);
  await insertLogEntry(teacher, child, { status: 'draft' });
  await insertLogEntry(guardian, child);

  const page = await getBody(teacher.get('/log-entries', { ownerUserId: child.id, limit: 1 }));

  expect(page.entryCount).toBe(2);
});

test('puts a child on Home after 14 days without an entry', async () => {
  const { teacher, child, otherChild } = await createFixture();
  await insertLogEntry(teacher, child, { occurredOn: getDateInDays(-14) });
  await insertLogEntry(teacher, otherChild, { occurredOn: getDateInDays(-13) });

  expect((await getBody(teacher.get('/feed'))).logReminders).toMatchObject([{ childId: child.id }]);
});

test('counts a copied post and a batch once each', async () => {
  const fixture = await createFixture();
  await insertCopiedDocumentation(fixture);

  expect(await getAreaCounts(fixture.teacher, { groupId: fixture.groupIds.group })).toEqual([
    0, 0, 0, 0, 2,
  ]);
});

test('lists the records that a cell counts', async () => {
  const fixture = await createFixture();
  await insertCopiedDocumentation(fixture);
  const query = { groupId: fixture.groupIds.group, area: AREA, month: toSchoolMonth(new Date()) };

  const { items } = await getBody(fixture.teacher.get('/log-overview/records', query));

  const childNames = ['Elsa Berg', 'Nora Ek'];
  expect(items).toMatchObject([
    { type: 'log', childNames },
    { type: 'blog', childNames },
  ]);
});

test('counts an entry in the month when it happened', async () => {
  const { teacher, child, groupIds } = await createFixture();
  const goalIds = [(await findGoal(teacher, AREA)).id];
  for (const occurredOn of ['2024-09-30', '2024-10-01', '2024-12-31', '2025-02-28', '2025-03-01']) {
    await insertLogEntry(teacher, child, { goalIds, occurredOn });
  }

  expect(await getAreaCounts(teacher, { groupId: groupIds.group, month: '2025-02' })).toEqual([
    1, 0, 1, 0, 1,
  ]);
});

test("does not count a moved child's earlier entries as the new group's work", async () => {
  const { teacher, departmentTeacher, child, groupIds, changeRoster } = await createFixture();
  await insertLogEntry(teacher, child, { goalIds: [(await findGoal(teacher, AREA)).id] });

  await changeRoster({ child: { group: 'departmentGroup' } });

  expect(await getAreaCounts(departmentTeacher, { groupId: groupIds.departmentGroup })).toEqual([
    0, 0, 0, 0, 0,
  ]);
});

test('keeps the area of an archived goal in the chart, with a count for every month', async () => {
  const { teacher, child, groupIds } = await createFixture();
  const goal = await getBody(
    teacher.post('/goals', { id: randomUUID(), label: 'Odla', area: 'Odling' })
  );
  await insertLogEntry(teacher, child, { goalIds: [goal.id] });

  await getBody(teacher.delete(`/goals/${goal.id}`));

  const { areas } = await getBody(teacher.get('/log-overview', { groupId: groupIds.group }));
  expect(areas.find(({ area }) => area === 'Odling').counts).toEqual([0, 0, 0, 0, 1]);
});
