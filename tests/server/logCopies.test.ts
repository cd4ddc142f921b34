import { randomUUID } from 'node:crypto';

import { createRichText } from '@kvist/contract/richText';
import { describe, expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import { insertBlogPost, insertPhotoPost } from '../support/factories/blog';
import {
  buildLogBatch,
  findGoal,
  insertLogBatch,
  insertLogComment,
  listLogEntries,
  updateLogEntry,
} from '../support/factories/learningLog';
import { answerPhotoPermission, insertPhoto } from '../support/factories/media';
import { createFixture } from '../support/server/fixture';

/** Returns `field` of every entry, first in the log of `child` and then in that of `otherChild`. */
async function listFieldByLog({ teacher, child, otherChild }, field) {
  const logs = [await listLogEntries(teacher, child), await listLogEntries(teacher, otherChild)];
  return logs.map(entries => entries.flatMap(entry => entry[field]));
}

/** Uploads one photo for each list of tagged children. */
async function insertTaggedPhotos({ teacher }, ...tagLists) {
  const photoTags = {};
  for (const children of tagLists)
    photoTags[(await insertPhoto(teacher)).id] = children.map(child => child.id);
  return { photoTags, mediaIds: Object.keys(photoTags) };
}

describe('a batch', () => {
  test('gives each child their tagged photos and the untagged ones', async () => {
    const fixture = await createFixture();
    const photos = await insertTaggedPhotos(fixture, [fixture.child], [fixture.otherChild], []);
    const [childPhotoId, otherPhotoId, untaggedId] = photos.mediaIds;

    await insertLogBatch(fixture, photos);

    expect(await listFieldByLog(fixture, 'mediaIds')).toEqual([
      [childPhotoId, untaggedId],
      [otherPhotoId, untaggedId],
    ]);
  });

  test("reveals no other child's id, name, line, comment or restricted photo", async () => {
    const fixture = await createFixture();
    const { child, otherChild, guardian, otherGuardian } = fixture;
    const photos = await insertTaggedPhotos(fixture, [child, otherChild]);
    const [entry, otherEntry] = await insertLogBatch(fixture, {
      ...photos,
      perChildNotes: { [child.id]: 'Knådade' },
    });
    await insertLogComment(guardian, entry, { body: 'Mums' });

    const { text } = await otherGuardian.get('/log-entries');

    const secrets = [
      child.id,
      entry.id,
      'Elsa',
      'Knådade',
      'Mums',
      'otherCopyCount',
      ...photos.mediaIds,
    ];
    expect(text).toContain(otherEntry.id);
    expect(secrets.filter(secret => text.includes(secret))).toEqual([]);
  });

  test('is written once when the request is repeated', async () => {
    const fixture = await createFixture();
    const entries = await insertLogBatch(fixture);

    expect(await insertLogBatch(fixture, { id: entries[0].id })).toEqual(entries);
  });

  test("writes nothing when it includes another group's child", async () => {
    const fixture = await createFixture();
    const ownerUserIds = [fixture.child.id, fixture.departmentChild.id];

    const response = await fixture.teacher.post(
      '/log-entries/batch',
      buildLogBatch(fixture, { ownerUserIds })
    );

    expect(response.status).toBe(404);
    expect(await listFieldByLog(fixture, 'id')).toEqual([[], []]);
  });

  test('keeps a photo that reaches no log among the unassigned photos', async () => {
    const fixture = await createFixture();
    const photos = await insertTaggedPhotos(fixture, [fixture.otherChild]);

    await insertLogBatch(fixture, { ...photos, ownerUserIds: [fixture.child.id] });

    expect(
      await listIds(fixture.teacher.get('/unassigned-media', { groupId: fixture.groupIds.group }))
    ).toEqual(photos.mediaIds);
  });

  test('hides its untagged photos when another child loses group permission', async () => {
    const fixture = await createFixture();
    await answerPhotoPermission(fixture.otherGuardian, fixture.otherChild, 'group');
    await insertLogBatch(fixture, await insertTaggedPhotos(fixture, []));

    await answerPhotoPermission(fixture.otherGuardian, fixture.otherChild, 'ownLog');

    expect(await listLogEntries(fixture.guardian, fixture.child)).toMatchObject([{ media: [] }]);
  });

  test.each([
    [false, 'Bak'],
    [true, 'Bröd'],
  ])(
    'with applyToCopies %s, an edit leaves the other title as %s',
    async (applyToCopies, expectedTitle) => {
      const fixture = await createFixture();
      const [entry] = await insertLogBatch(fixture, { title: 'Bak' });

      await updateLogEntry(fixture.teacher, entry, { title: 'Bröd', applyToCopies });

      expect(await listFieldByLog(fixture, 'title')).toEqual([['Bröd'], [expectedTitle]]);
    }
  );

  test('does not spread what was added earlier to one copy alone', async () => {
    const fixture = await createFixture();
    const { teacher, otherChild } = fixture;
    const [entry, otherEntry] = await insertLogBatch(fixture);
    const ownFields = {
      body: createRichText('Elsa knådade.'),
      ...(await insertTaggedPhotos(fixture, [])),
    };
    const edited = await updateLogEntry(teacher, entry, ownFields);

    await updateLogEntry(teacher, edited, { ...ownFields, title: 'Bröd', applyToCopies: true });

    expect(await listLogEntries(teacher, otherChild)).toMatchObject([
      { title: 'Bröd', body: otherEntry.body, media: [] },
    ]);
  });

  describe('rotating a photo', () => {
    async function rotateInAllCopies({ teacher }, entry) {
      const id = randomUUID();
      await getBody(teacher.post(`/media/${entry.mediaIds[0]}/rotated-copy`, { id }));
      await updateLogEntry(teacher, entry, { mediaIds: [id], applyToCopies: true });
      return id;
    }

    test('replaces it in every copy that has it', async () => {
      const fixture = await createFixture();
      const [entry] = await insertLogBatch(fixture, await insertTaggedPhotos(fixture, []));

      const rotatedId = await rotateInAllCopies(fixture, entry);

      expect(await listFieldByLog(fixture, 'mediaIds')).toEqual([[rotatedId], [rotatedId]]);
    });

    test('does not add it to a copy that lacks it', async () => {
      const fixture = await createFixture();
      const [entry] = await insertLogBatch(fixture);
      const edited = await updateLogEntry(
        fixture.teacher,
        entry,
        await insertTaggedPhotos(fixture, [])
      );

      const rotatedId = await rotateInAllCopies(fixture, edited);

      expect(await listFieldByLog(fixture, 'mediaIds')).toEqual([[rotatedId], []]);
    });
  });

  test('moves a retagged photo to the right copy', async () => {
    const fixture = await createFixture();
    const photos = await insertTaggedPhotos(fixture, [fixture.child]);
    const [entry] = await insertLogBatch(fixture, photos);
    const photoTags = { [photos.mediaIds[0]]: [fixture.otherChild.id] };

    await updateLogEntry(fixture.teacher, entry, { photoTags, applyToCopies: true });

    expect(await listFieldByLog(fixture, 'mediaIds')).toEqual([[], photos.mediaIds]);
  });

  test('replaces its children and photos when an edit has ownerUserIds', async () => {
    const fixture = await createFixture();
    const { teacher, child, otherChild } = fixture;
    const [entry] = await insertLogBatch(fixture, await insertTaggedPhotos(fixture, [otherChild]));

    await updateLogEntry(teacher, entry, { ownerUserIds: [otherChild.id], mediaIds: [] });

    expect(await listLogEntries(teacher, child)).toEqual([]);
    expect(await listLogEntries(teacher, otherChild)).toMatchObject([{ media: [] }]);
  });

  test('is deleted and restored as a whole', async () => {
    const fixture = await createFixture();
    const [, { id }] = await insertLogBatch(fixture, { title: 'Bak' });

    await getBody(fixture.teacher.delete(`/log-entries/${id}?applyToCopies=true`));
    expect(await listFieldByLog(fixture, 'title')).toEqual([[], []]);

    await getBody(fixture.teacher.post(`/log-entries/${id}/restore?applyToCopies=true`));
    expect(await listFieldByLog(fixture, 'title')).toEqual([['Bak'], ['Bak']]);
  });

  test('is restored as a whole from any copy', async () => {
    const fixture = await createFixture();
    const [first, second] = await insertLogBatch(fixture, { title: 'Bak' });
    await getBody(fixture.teacher.delete(`/log-entries/${first.id}?applyToCopies=true`));

    await getBody(fixture.teacher.post(`/log-entries/${second.id}/restore?applyToCopies=true`));

    expect(await listFieldByLog(fixture, 'title')).toEqual([['Bak'], ['Bak']]);
  });

  test('is restored without a copy that was deleted separately', async () => {
    const fixture = await createFixture();
    const entries = await insertLogBatch(fixture, { title: 'Bak' });
    for (const { id } of entries) await getBody(fixture.teacher.delete(`/log-entries/${id}`));

    await getBody(fixture.teacher.post(`/log-entries/${entries[0].id}/restore?applyToCopies=true`));

    expect((await listFieldByLog(fixture, 'id')).flat()).toEqual([entries[0].id]);
  });
});

describe('a blog post with copyToLogs', () => {
  function buildCopyFields(...children) {
    return { title: 'Skogen', copyToLogs: true, childIds: children.map(child => child.id) };
  }

  function updatePost({ teacher }, { id, version }, fields) {
    return getBody(teacher.patch(`/blog-posts/${id}`, { version, ...fields }));
  }

  test("reaches the selected children's logs with its goals", async () => {
    const fixture = await createFixture();
    const goalIds = [(await findGoal(fixture.teacher, 'Språk')).id];

    await insertBlogPost(fixture, { ...buildCopyFields(fixture.child), goalIds });

    expect(await listFieldByLog(fixture, 'goalIds')).toEqual([goalIds, []]);
  });

  test('is copied only once it is published', async () => {
    const fixture = await createFixture();
    const post = await insertBlogPost(fixture, {
      ...buildCopyFields(fixture.child),
      status: 'draft',
    });
    expect(await listFieldByLog(fixture, 'title')).toEqual([[], []]);

    await updatePost(fixture, post, { status: 'published' });

    expect(await listFieldByLog(fixture, 'title')).toEqual([['Skogen'], []]);
  });

  test('follows a change of children with applyToCopies', async () => {
    const fixture = await createFixture();
    const post = await insertBlogPost(fixture, buildCopyFields(fixture.child));

    await updatePost(fixture, post, { childIds: [fixture.otherChild.id], applyToCopies: true });

    expect(await listFieldByLog(fixture, 'title')).toEqual([[], ['Skogen']]);
  });

  test('removes a photo from the logs with applyToCopies', async () => {
    const fixture = await createFixture();
    const { post } = await insertPhotoPost(fixture, [], buildCopyFields(fixture.child));

    await updatePost(fixture, post, { mediaIds: [], applyToCopies: true });

    expect(await listLogEntries(fixture.teacher, fixture.child)).toMatchObject([{ media: [] }]);
  });

  test.each([
    [false, ['Skogen']],
    [true, []],
  ])(
    'deleted with applyToCopies %s leaves %j in the log',
    async (applyToCopies, expectedTitles) => {
      const fixture = await createFixture();
      const { id } = await insertBlogPost(fixture, buildCopyFields(fixture.child));

      await getBody(fixture.teacher.delete(`/blog-posts/${id}?applyToCopies=${applyToCopies}`));

      expect(await listFieldByLog(fixture, 'title')).toEqual([expectedTitles, []]);
    }
  );
});

test("refuses one child's own words for several logs", async () => {
  const fixture = await createFixture();
  const batch = buildLogBatch(fixture, { childQuote: 'Titta!' });

  const response = await fixture.teacher.post('/log-entries/batch', batch);

  expect([response.status, response.body.code]).toEqual([400, 'shared_quote']);
});

test.each([
  ['title', 'Elsas egen', 'Gemensam'],
  ['body', createRichText('Elsas egen'), createRichText('Gemensam')],
  ['staffNote', 'Elsas egen', 'Gemensam'],
])('keeps a %s that was edited in one copy', async (field, ownValue, sharedValue) => {
  const fixture = await createFixture();
  const [entry, otherEntry] = await insertLogBatch(fixture);
  await updateLogEntry(fixture.colleague, entry, { [field]: ownValue });

  await updateLogEntry(fixture.teacher, otherEntry, { [field]: sharedValue, applyToCopies: true });

  expect(await listFieldByLog(fixture, field)).toEqual([[ownValue], [sharedValue]]);
});

test('refuses to pass on a text that was edited for one log', async () => {
  const fixture = await createFixture();
  const [entry] = await insertLogBatch(fixture);
  const { id, version } = await updateLogEntry(fixture.teacher, entry, { title: 'Bara Elsa' });

  const update = { version, title: 'Bara Elsa!', applyToCopies: true };
  const response = await fixture.teacher.patch(`/log-entries/${id}`, update);

  expect([response.status, response.body.code]).toEqual([409, 'own_text']);
});

test("updates a post's copies after an earlier edit that was not passed on", async () => {
  const fixture = await createFixture();
  const { id } = await insertBlogPost(fixture, { childIds: [fixture.child.id], copyToLogs: true });
  const path = `/blog-posts/${id}`;
  await getBody(fixture.teacher.patch(path, { version: 1, title: 'Bara bloggen' }));

  await getBody(fixture.teacher.patch(path, { version: 2, title: 'Alla', applyToCopies: true }));

  expect(await listFieldByLog(fixture, 'title')).toEqual([['Alla'], []]);
});

test('reviews the photos of a draft batch that was published while a child had group', async () => {
  const fixture = await createFixture();
  const { teacher, guardian, child, otherGuardian, otherChild } = fixture;
  const photos = await insertTaggedPhotos(fixture, []);
  const [entry] = await insertLogBatch(fixture, { ...photos, status: 'draft' });
  await answerPhotoPermission(otherGuardian, otherChild, 'group');
  await updateLogEntry(teacher, entry, { status: 'published' });

  await answerPhotoPermission(otherGuardian, otherChild, 'ownLog');

  expect(await listLogEntries(guardian, child)).toMatchObject([{ media: [] }]);
});

test('reviews the photos of a draft batch whose publication was queued before a withdrawal', async () => {
  const fixture = await createFixture();
  const { teacher, guardian, child, otherGuardian, otherChild } = fixture;
  const photos = await insertTaggedPhotos(fixture, []);
  const [entry] = await insertLogBatch(fixture, { ...photos, status: 'draft' });
  await answerPhotoPermission(otherGuardian, otherChild, 'group');
  await answerPhotoPermission(otherGuardian, otherChild, 'ownLog');

  await updateLogEntry(teacher, entry, {
    status: 'published',
    knownRestrictedChildIds: [child.id],
  });

  expect(await listLogEntries(guardian, child)).toMatchObject([{ media: [] }]);
});
