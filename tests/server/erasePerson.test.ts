import { readdir } from 'node:fs/promises';

import { erasePerson } from '@kvist/server/modules/privacy/erasePerson';
import { difference } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import { insertBlogPost, insertComment, insertPhotoPost } from '../support/factories/blog';
import { insertLogBatch, insertLogEntry, listLogEntries } from '../support/factories/learningLog';
import { answerPhotoPermission, insertPhoto } from '../support/factories/media';
import {
  insertBroadcast,
  insertMessage,
  insertThread,
  listMessages,
  listThreads,
} from '../support/factories/messages';
import { createFixture } from '../support/server/fixture';
import { createFullScenario } from '../support/server/fullScenario';
import { blockGuardian, listTableNames, listTablesContaining } from '../support/server/privacy';
import { server } from '../support/server/testServer';

/** Bookkeeping, and rows that expire within minutes and name no person. */
const IMPERSONAL_TABLE_PATTERN =
  /^(knex_|graphile_worker\.(?!_private_jobs)|(authorizations|rate_limits|socket_io_attachments)$)/;

function listStorageRefs(mediaIds) {
  return server.db('media').whereRaw('id::text = any(?)', [mediaIds]).pluck('storage_ref');
}

async function listStoredFiles(storageRefs) {
  const filePaths = await readdir(server.config.MEDIA_DIRECTORY, { recursive: true });
  return filePaths.filter(filePath => storageRefs.some(ref => filePath.includes(ref)));
}

function getPost(actor, post) {
  return getBody(actor.get(`/blog-posts/${post.id}`));
}

test('the full scenario writes to every table that can hold personal data', async () => {
  const { markers, groupIds, schoolIds, teacher } = await createFullScenario();
  const ids = [teacher.id, ...Object.values(groupIds), ...Object.values(schoolIds)];

  const usedTables = await listTablesContaining([...markers.child, ...markers.student, ...ids]);

  const unusedTables = difference(await listTableNames(), usedTables);
  expect(unusedTables.filter(name => !IMPERSONAL_TABLE_PATTERN.test(name))).toEqual([]);
});

describe.each(['child', 'student'])('an erased %s', key => {
  test('leaves no row outside the audit log', async () => {
    const scenario = await createFullScenario();

    await erasePerson(server, scenario[key].rosterId);

    expect(await listTablesContaining(scenario.markers[key])).toEqual(['audit_events']);
  });

  test('leaves no file', async () => {
    const scenario = await createFullScenario();
    const storageRefs = await listStorageRefs(scenario.markers[key]);
    expect(await listStoredFiles(storageRefs)).not.toEqual([]);

    await erasePerson(server, scenario[key].rosterId);

    expect(await listStoredFiles(storageRefs)).toEqual([]);
  });
});

describe('erasing a child', () => {
  test("keeps another child's copy of an entry, with its photo", async () => {
    const fixture = await createFixture();
    const photo = await insertPhoto(fixture.teacher);
    await insertLogBatch(fixture, { mediaIds: [photo.id] });

    await erasePerson(server, fixture.child.rosterId);

    const [entry] = await listLogEntries(fixture.otherGuardian, fixture.otherChild);
    expect((await fetch(entry.media[0].url)).status).toBe(200);
  });

  test.each([
    ['child', 'otherChild'],
    ['otherChild', 'child'],
  ])('(%s) keeps a broadcast for their sibling', async (erasedKey, siblingKey) => {
    const fixture = await createFixture({ guardian: { guardianOf: ['child', 'otherChild'] } });
    await insertBroadcast(fixture);

    await erasePerson(server, fixture[erasedKey].rosterId);

    const [thread] = await listThreads(fixture.guardian, { childId: fixture[siblingKey].id });
    expect(await listMessages(fixture.guardian, thread)).toMatchObject([
      { body: 'Ta med matsäck.' },
    ]);
  });

  test("passes a broadcast's thread to the team of their sibling", async () => {
    const fixture = await createFixture({
      teacher: { group: ['group', 'departmentGroup'] },
      guardian: { guardianOf: ['child', 'departmentChild'] },
    });
    const { guardian, child, departmentChild, groupIds } = fixture;
    await insertBroadcast(fixture, { groupIds: [groupIds.group, groupIds.departmentGroup] });
    const [thread] = await listThreads(guardian);
    const erasedChild = [child, departmentChild].find(({ id }) => id === thread.childId);

    await erasePerson(server, erasedChild.rosterId);

    const [groupId] = difference([groupIds.group, groupIds.departmentGroup], [thread.groupId]);
    expect(await listThreads(guardian)).toMatchObject([{ id: thread.id, groupId }]);
  });

  test('shows the photos tagged with them to staff only', async () => {
    const fixture = await createFixture();
    await answerPhotoPermission(fixture.otherGuardian, fixture.otherChild, 'group');
    const { post } = await insertPhotoPost(fixture, [fixture.otherChild]);

    await erasePerson(server, fixture.otherChild.rosterId);

    expect((await getPost(fixture.guardian, post)).media).toEqual([]);
    expect((await getPost(fixture.teacher, post)).media).toMatchObject([
      { restriction: 'staffOnly' },
    ]);
  });

  test('keeps the photos that awaited their review hidden', async () => {
    const fixture = await createFixture();
    await answerPhotoPermission(fixture.otherGuardian, fixture.otherChild, 'group');
    const { post } = await insertPhotoPost(fixture);
    await answerPhotoPermission(fixture.otherGuardian, fixture.otherChild, 'none');

    await erasePerson(server, fixture.otherChild.rosterId);

    expect((await getPost(fixture.guardian, post)).media).toEqual([]);
  });

  test("never reveals their protected family's blog comments", async () => {
    const fixture = await createFixture({
      sibling: { name: 'Vide Berg', role: 'child', group: 'group', isProtected: true },
      guardian: { guardianOf: ['child', 'sibling'] },
    });
    const post = await insertBlogPost(fixture);
    await insertComment(fixture.guardian, post);
    const otherComment = await insertComment(fixture.otherGuardian, post);

    await erasePerson(server, fixture.sibling.rosterId);
    await fixture.changeRoster({ sibling: null, guardian: {} });

    const request = fixture.otherGuardian.get('/comments', {
      parentType: 'blog',
      parentId: post.id,
    });
    expect(await listIds(request)).toEqual([otherComment.id]);
  });

  test('deletes the files in a job when the media store fails', async () => {
    const { childMode, child } = await createFixture();
    const storageRefs = await listStorageRefs([(await insertPhoto(childMode)).id]);
    const mediaStorage = { deleteObject: () => Promise.reject(new Error('Store is down')) };

    await expect(erasePerson({ ...server, mediaStorage }, child.rosterId)).rejects.toThrow('job');
    await server.runJobs();

    expect(await listStoredFiles(storageRefs)).toEqual([]);
  });

  test("is shown in the school's audit log", async () => {
    const { admin, child } = await createFixture();

    await erasePerson(server, child.rosterId);

    const { items } = await getBody(admin.get('/audit-events', { category: 'write' }));
    expect(items[0]).toMatchObject({
      action: 'person.delete',
      targetId: child.id,
      targetPerson: null,
    });
  });
});

describe('erasing an adult', () => {
  test.each(['guardian', 'teacher', 'schoolTeacher'])(
    '(%s) leaves their id in the audit log only',
    async key => {
      const { [key]: adult } = await createFullScenario();

      await erasePerson(server, adult.rosterId);

      expect(await listTablesContaining([adult.id])).toEqual(['audit_events']);
    }
  );

  test("removes a guardian's entries and keeps a teacher's", async () => {
    const { teacher, colleague, guardian, child } = await createFixture();
    const staffEntry = await insertLogEntry(teacher, child);
    await insertLogEntry(guardian, child);

    await erasePerson(server, guardian.rosterId);
    await erasePerson(server, teacher.rosterId);

    expect(await listLogEntries(colleague, child)).toMatchObject([
      { id: staffEntry.id, authorName: null },
    ]);
  });

  test("keeps the other guardian's messages in a shared thread", async () => {
    const fixture = await createFixture();
    const { guardian, coGuardian } = fixture;
    const thread = await insertThread(fixture, { participantIds: [coGuardian.id], body: 'Hej' });
    const message = await insertMessage(coGuardian, thread);

    await erasePerson(server, guardian.rosterId);

    expect(await listMessages(coGuardian, thread)).toMatchObject([{ id: message.id }]);
  });

  test('is refused when the next import would lift a block', async () => {
    const { guardian, child } = await createFixture();
    await blockGuardian(guardian, child);

    await expect(erasePerson(server, guardian.rosterId)).rejects.toThrow('blocked guardian link');
  });
});
