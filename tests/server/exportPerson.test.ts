import { camelCase, difference } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { getBody } from '../support/actors';
import { insertAssessment, insertMatrix } from '../support/factories/assessments';
import { insertAssignment, insertDraftSubmission } from '../support/factories/assignments';
import { insertNotice, PICKUP } from '../support/factories/attendance';
import { insertComment, insertPhotoPost } from '../support/factories/blog';
import { insertTalk, putAnswer, updateTalk } from '../support/factories/developmentTalks';
import {
  insertLogBatch,
  insertLogComment,
  insertLogEntry,
  insertUnapprovedEntry,
} from '../support/factories/learningLog';
import { insertMessage, insertThread } from '../support/factories/messages';
import { createFixture } from '../support/server/fixture';
import { createFullScenario } from '../support/server/fullScenario';
import { blockGuardian, exportPerson, listTablesContaining } from '../support/server/privacy';

/** Any other table is exported under its own name in camelCase. */
const EXPORT_KEY_BY_TABLE = { users: 'person', media: 'attachments', record_goals: 'goals' };

const OMISSION_REASON_BY_TABLE = {
  activation_codes: 'A credential',
  development_talk_log_entries: 'Links two exported records',
  'graphile_worker._private_jobs': 'Holds ids until a notification is sent',
  leaving_reminders: 'Repeats the end of an exported membership',
  photo_reviews: 'Staff only',
  photo_tags: 'Staff only',
  record_updates: 'Holds request hashes',
  records: 'Holds the ids of exported records',
  school_people: 'Derived from the exported person, memberships and links',
  search_documents: 'A copy of exported text',
  thread_participants: 'Decides which threads are exported',
  thread_states: 'The state of the inbox',
};

function listPopulatedKeys(value) {
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, item]) => [
    ...(Array.isArray(item) && item.length > 0 ? [key] : []),
    ...listPopulatedKeys(item),
  ]);
}

async function insertPrivateRecords(fixture, guardian, talk, text) {
  await insertThread(fixture, { body: `${text} message` }, guardian);
  await insertNotice(fixture, { ...PICKUP, pickupName: `${text} pickup` }, guardian);
  await getBody(putAnswer(guardian, talk, `${text} answer`));
}

test("every table with a family member's data is exported or has a reason not to be", async () => {
  const { child, student, guardian, markers } = await createFullScenario();
  const tables = await listTablesContaining([...markers.child, ...markers.student, guardian.id]);

  const archives = await Promise.all(
    [child, student, guardian].map(person => exportPerson(person))
  );

  const keys = archives.flatMap(archive => listPopulatedKeys(archive.sections));
  const missingTables = difference(tables, Object.keys(OMISSION_REASON_BY_TABLE)).filter(
    table => !keys.includes(EXPORT_KEY_BY_TABLE[table] ?? camelCase(table))
  );
  expect(missingTables).toEqual([]);
});

describe("a child's export", () => {
  test("holds no other family's names or ids", async () => {
    const fixture = await createFixture();
    const { child, otherChild, otherGuardian } = fixture;
    const { post } = await insertPhotoPost(fixture, [], { childIds: [child.id, otherChild.id] });
    await insertComment(otherGuardian, post);
    await insertLogBatch(fixture, { perChildNotes: { [otherChild.id]: 'Nora knådade.' } });

    const { text, sections } = await exportPerson(child, fixture.guardian);

    expect(sections.blogPosts).toMatchObject([{ id: post.id }]);
    expect(text).not.toMatch(new RegExp(`Nora|Karin|${otherChild.id}|${otherGuardian.id}`));
  });

  test('holds only the photos that their family may see', async () => {
    const fixture = await createFixture();
    const { photo } = await insertPhotoPost(fixture, [fixture.child]);
    await insertPhotoPost(fixture, [fixture.child, fixture.otherChild]);
    await insertPhotoPost(fixture, [fixture.child], { status: 'draft' });
    await insertUnapprovedEntry(fixture);

    const { mediaIds, filePaths } = await exportPerson(fixture.child);

    expect(mediaIds).toEqual([photo.id]);
    expect(filePaths).toEqual(['files/0001-foto.jpg']);
  });

  test('holds no staff note, staff draft or unreleased summary', async () => {
    const { teacher, child } = await createFixture();
    await insertLogEntry(teacher, child, { staffNote: 'Secret note' });
    await insertLogEntry(teacher, child, { title: 'Secret draft', status: 'draft' });
    await updateTalk(teacher, await insertTalk(teacher, child), { summary: 'Secret summary' });

    expect((await exportPerson(child)).text).not.toContain('Secret');
  });

  test("holds a guardian's private records only when it is made for that guardian", async () => {
    const fixture = await createFixture();
    const { teacher, guardian, coGuardian, child } = fixture;
    await insertPrivateRecords(fixture, guardian, await insertTalk(teacher, child), 'Secret');

    expect((await exportPerson(child, guardian)).page.match(/Secret \w+/g)).toEqual([
      'Secret answer',
      'Secret message',
      'Secret pickup',
    ]);
    expect((await exportPerson(child, coGuardian)).text).not.toContain('Secret');
    expect((await exportPerson(child)).text).not.toContain('Secret');
  });

  test('holds nothing of a protected guardian', async () => {
    const { teacher, guardian, child } = await createFixture({ guardian: { isProtected: true } });
    await insertLogEntry(guardian, child, { title: 'Secret entry' });
    await insertLogComment(guardian, await insertLogEntry(teacher, child), { body: 'Secret' });

    expect((await exportPerson(child)).text).not.toMatch(/Secret|Maria/);
  });

  test('is refused for a blocked guardian', async () => {
    const { guardian, child } = await createFixture();
    await blockGuardian(guardian, child);

    await expect(exportPerson(child, guardian)).rejects.toThrow('no active link');
  });

  test('holds the log after the child has left', async () => {
    const { teacher, otherChild, changeRoster } = await createFixture();
    const entry = await insertLogEntry(teacher, otherChild);
    await changeRoster({ otherChild: null, otherGuardian: null });

    expect((await exportPerson(otherChild)).sections.logEntries).toMatchObject([{ id: entry.id }]);
  });

  test("is shown in the school's audit log", async () => {
    const { admin, child } = await createFixture();

    await exportPerson(child);

    const { items } = await getBody(admin.get('/audit-events', { category: 'export' }));
    expect(items).toMatchObject([{ action: 'person.export', targetId: child.id }]);
  });
});

describe("a student's export", () => {
  test('holds the working copy unless it is made for a guardian', async () => {
    const fixture = await createFixture();
    const { student, studentGuardian } = fixture;
    await insertDraftSubmission(student, await insertAssignment(fixture), { text: 'Secret' });

    expect((await exportPerson(student)).page).toContain('Secret');
    expect((await exportPerson(student, studentGuardian)).text).not.toContain('Secret');
  });

  test('shows the text of each marked level', async () => {
    const fixture = await createFixture();
    await insertAssessment(fixture, await insertMatrix(fixture));

    expect((await exportPerson(fixture.student)).page).toContain('Begrepp 2');
  });
});

test("a blocked guardian's export holds only their own side of a thread", async () => {
  const fixture = await createFixture();
  const thread = await insertThread(fixture, { body: 'Hur var dagen?' });
  await insertMessage(fixture.teacher, thread, { body: 'Secret' });
  await blockGuardian(fixture.guardian, fixture.child);

  const { sections } = await exportPerson(fixture.guardian);

  expect(sections.threads).toMatchObject([{ child: null, messages: [{ text: 'Hur var dagen?' }] }]);
});

test("a teacher's export holds no family's names, records or photos", async () => {
  const { teacher, markers } = await createFullScenario();

  const { text, filePaths } = await exportPerson(teacher);

  expect(text).not.toMatch(new RegExp(['Berg', ...markers.child].join('|')));
  expect(filePaths).toEqual([]);
});
