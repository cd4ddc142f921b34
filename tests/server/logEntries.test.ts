import { randomUUID } from 'node:crypto';

import { createRichText } from '@kvist/contract/richText';
import { describe, expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import {
  buildLogEntry,
  findGoal,
  insertGoal,
  insertLogEntry,
  insertUnapprovedEntry,
  listLogEntries,
  updateLogEntry,
} from '../support/factories/learningLog';
import { insertPhoto } from '../support/factories/media';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

describe('writing', () => {
  test('answers a repeated POST with 200 and no second entry', async () => {
    const { student } = await createFixture();
    const input = buildLogEntry(student);
    await getBody(student.post('/log-entries', input));

    expect((await student.post('/log-entries', input)).status).toBe(200);
    expect(await listLogEntries(student, student)).toHaveLength(1);
  });

  test.each([
    ['goal_not_found', { goalIds: [randomUUID()] }],
    ['empty_content', { body: createRichText(' '), staffNote: 'Bara en anteckning' }],
    ['occurred_in_future', { occurredOn: '2999-01-01' }],
  ])('answers %s and writes nothing', async (code, fields) => {
    const { teacher, child } = await createFixture();

    const response = await teacher.post('/log-entries', buildLogEntry(child, fields));

    expect(response.body.code).toBe(code);
    expect(await listLogEntries(teacher, child)).toEqual([]);
  });

  test("treats another school's goal as missing", async () => {
    const { teacher, otherSchoolTeacher, child } = await createFixture();
    const input = buildLogEntry(child, { goalIds: [(await insertGoal(otherSchoolTeacher)).id] });

    expect((await teacher.post('/log-entries', input)).status).toBe(404);
  });

  test('refuses a staffNote from a guardian', async () => {
    const { guardian, child } = await createFixture();

    expect(
      (await guardian.post('/log-entries', buildLogEntry(child, { staffNote: 'Hej' }))).status
    ).toBe(403);
  });

  test('leaves omitted fields unchanged in a PATCH', async () => {
    const { teacher, child } = await createFixture();
    const fields = {
      childQuote: 'Titta!',
      staffNote: 'Följ upp',
      goalIds: [(await findGoal(teacher, 'Språk')).id],
    };
    const entry = await insertLogEntry(teacher, child, fields);

    expect(await updateLogEntry(teacher, entry, { title: 'Ny' })).toMatchObject(fields);
  });

  test.each([
    ['student', 200],
    ['schoolTeacher', 404],
  ])(
    "after a delete by %s, answers the student's restore with %i",
    async (actorKey, expectedStatus) => {
      const fixture = await createFixture();
      const { id } = await insertLogEntry(fixture.student, fixture.student);

      await getBody(fixture[actorKey].delete(`/log-entries/${id}`));

      expect((await fixture.student.post(`/log-entries/${id}/restore`)).status).toBe(
        expectedStatus
      );
    }
  );

  test('keeps the staff note when the child sends an empty one', async () => {
    const { teacher, childMode, child } = await createFixture();
    const entry = await updateLogEntry(teacher, await insertLogEntry(childMode, child), {
      staffNote: 'Skrev själv',
    });

    await updateLogEntry(childMode, entry, { staffNote: '' });

    expect(await listLogEntries(teacher, child)).toMatchObject([{ staffNote: 'Skrev själv' }]);
  });

  test('purges an entry 30 days after its deletion', async () => {
    const { teacher, child } = await createFixture();
    const { id } = await insertLogEntry(teacher, child);
    await getBody(teacher.delete(`/log-entries/${id}`));
    server.clock.advanceDays(31);

    await server.runJobs('purgeDeletedLogEntries');

    expect(await server.db('records').where({ id })).toEqual([]);
  });
});

describe('reading', () => {
  test('pages by the date it happened', async () => {
    const { teacher, child } = await createFixture();
    const recent = await insertLogEntry(teacher, child);
    const backdated = await insertLogEntry(teacher, child, { occurredOn: '2024-03-31' });

    const page = await getBody(teacher.get('/log-entries', { limit: 1 }));

    expect(page.items).toMatchObject([{ id: recent.id }]);
    expect(await listIds(teacher.get('/log-entries', { cursor: page.nextCursor }))).toEqual([
      backdated.id,
    ]);
  });

  test.each([
    { area: 'Språk' },
    { authorKind: 'guardian' },
    { from: '2024-05-02', to: '2024-05-02' },
  ])('filters by %o', async filter => {
    const { teacher, guardian, child } = await createFixture();
    const goalIds = [(await findGoal(guardian, 'Språk')).id];
    const { id } = await insertLogEntry(guardian, child, { goalIds, occurredOn: '2024-05-02' });
    await insertLogEntry(teacher, child);

    expect(await listLogEntries(teacher, child, filter)).toMatchObject([{ id }]);
  });

  test.each(['/log-entries', '/portfolio', '/feed'])(
    'keeps the staff note out of %s for a family',
    async path => {
      const { schoolTeacher, student, studentGuardian } = await createFixture();
      const entry = await insertLogEntry(schoolTeacher, student, { staffNote: 'Hemlig' });

      for (const reader of [student, studentGuardian]) {
        const { text } = await reader.get(path, { ownerUserId: student.id });
        expect(text).toContain(entry.id);
        expect(text).not.toMatch(/Hemlig|staffNote/);
      }
    }
  );

  test('moves the log to the staff of a new group', async () => {
    const { teacher, departmentTeacher, guardian, child, changeRoster } = await createFixture();
    const { id } = await insertLogEntry(teacher, child);

    await changeRoster({ child: { group: 'departmentGroup' } });

    expect(await listLogEntries(departmentTeacher, child)).toMatchObject([{ id }]);
    expect(await listLogEntries(guardian, child)).toMatchObject([{ id }]);
    expect((await teacher.get(`/log-entries/${id}`)).status).toBe(404);
  });

  test("hides a protected guardian's entry from the other guardian, in child mode too", async () => {
    const { guardian, coGuardian, child } = await createFixture({
      guardian: { isProtected: true },
    });
    await insertLogEntry(guardian, child);

    expect(await listLogEntries(coGuardian, child)).toEqual([]);
    expect(await listLogEntries(coGuardian.withHeaders({ 'X-Child-Id': child.id }), child)).toEqual(
      []
    );
  });

  test("filters a teacher's portfolio as the guardian sees the log", async () => {
    const fixture = await createFixture({ coGuardian: { isProtected: true } });
    const { teacher, guardian, coGuardian, child, otherChild } = fixture;
    const photo = await insertPhoto(teacher);
    await insertLogEntry(teacher, child, {
      staffNote: 'Hemlig',
      mediaIds: [photo.id],
      photoTags: { [photo.id]: [child.id, otherChild.id] },
    });
    await insertLogEntry(teacher, child, { status: 'draft' });
    await insertLogEntry(coGuardian, child);
    await insertUnapprovedEntry(fixture);

    const { items } = await getBody(teacher.get('/portfolio', { ownerUserId: child.id }));

    expect(items).toMatchObject([{ media: [] }]);
    expect(items).toEqual(await listLogEntries(guardian, child));
  });

  test.each([
    ['/log-entries', ['log.read']],
    ['/portfolio', ['log.export', 'log.export']],
  ])('audits two requests for %s as %j', async (path, expectedActions) => {
    const { teacher, child } = await createFixture();

    await getBody(teacher.get(path, { ownerUserId: child.id }));
    await getBody(teacher.get(path, { ownerUserId: child.id }));

    const events = server.db('auditEvents').where({ actorUserId: teacher.id, targetId: child.id });
    expect(await events.pluck('action')).toEqual(expectedActions);
  });
});
