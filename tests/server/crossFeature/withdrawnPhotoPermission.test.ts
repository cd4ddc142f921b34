import { describe, expect, test } from 'vitest';

import { getBody } from '../../support/actors';
import { downloadLog } from '../../support/archives';
import { insertBlogPost } from '../../support/factories/blog';
import { insertTalk, updateTalk } from '../../support/factories/developmentTalks';
import { insertLogBatch } from '../../support/factories/learningLog';
import { answerPhotoPermission, insertPhoto } from '../../support/factories/media';
import { insertBroadcast, listThreads } from '../../support/factories/messages';
import { insertPlan } from '../../support/factories/plans';
import { insertWeeklyLetter } from '../../support/factories/weeklyLetters';
import { createFixture } from '../../support/server/fixture';
import { exportPerson } from '../../support/server/privacy';
import { server } from '../../support/server/testServer';

/** Each function publishes a photo, and returns the paths at which the guardian finds it. */
const PUBLISHERS = {
  async 'a post that is copied to a log'(fixture, fields) {
    await insertBlogPost(fixture, { ...fields, childIds: [fixture.child.id], copyToLogs: true });
    return ['/blog-posts', '/log-entries', '/feed'];
  },
  async 'a weekly letter'(fixture, fields) {
    const { id } = await insertWeeklyLetter(fixture, fields);
    return ['/weekly-letters', `/weekly-letters/${id}/export`];
  },
  async 'a plan'(fixture, fields) {
    const { id } = await insertPlan(fixture, fields);
    return [`/plans/${id}`, `/plans/${id}/export`];
  },
  async 'a broadcast'(fixture, { mediaIds, photoTags }) {
    await insertBroadcast(fixture, { attachmentIds: mediaIds, photoTags });
    const [thread] = await listThreads(fixture.guardian);
    return [`/messages?threadId=${thread.id}`];
  },
  async "a talk's log entry"(fixture, fields) {
    const { teacher, child } = fixture;
    const [entry] = await insertLogBatch(fixture, fields);
    const talk = await insertTalk(teacher, child);
    await updateTalk(teacher, talk, { logEntryIds: [entry.id] });
    return [`/development-talks/${talk.id}/log-entries`, `/portfolio?ownerUserId=${child.id}`];
  },
};

/** `otherChild` has `group` until `withdrawPermission` is called. */
async function createPhotoFixture(isTagged) {
  const fixture = await createFixture();
  const { teacher, guardian, coGuardian, child, otherGuardian, otherChild } = fixture;
  await answerPhotoPermission(guardian, child, 'group');
  await answerPhotoPermission(coGuardian, child, 'group');
  await answerPhotoPermission(otherGuardian, otherChild, 'group');
  const photo = await insertPhoto(teacher);
  return {
    ...fixture,
    photo,
    photoFields: {
      mediaIds: [photo.id],
      photoTags: { [photo.id]: isTagged ? [child.id, otherChild.id] : [] },
    },
    withdrawPermission: () => answerPhotoPermission(otherGuardian, otherChild, 'ownLog'),
  };
}

async function listPathsWithPhoto({ guardian, photo }, paths) {
  const responses = await Promise.all(paths.map(path => guardian.get(path)));
  return paths.filter((_, index) => responses[index].text.includes(`${photo.id}/content`));
}

describe.each([
  ['a tagged', true],
  ['an untagged', false],
])('a withdrawal hides %s photo from another family', (_, isTagged) => {
  test.each(Object.entries(PUBLISHERS))('in %s', async (_, publishPhoto) => {
    const fixture = await createPhotoFixture(isTagged);
    const paths = [
      ...(await publishPhoto(fixture, fixture.photoFields)),
      `/media/${fixture.photo.id}`,
    ];
    expect(await listPathsWithPhoto(fixture, paths)).toEqual(paths);

    await fixture.withdrawPermission();

    expect(await listPathsWithPhoto(fixture, paths)).toEqual([]);
  });

  test.each([
    ['the log download', ({ guardian, child }) => downloadLog(guardian, child)],
    ["the operator's export", ({ child }) => exportPerson(child)],
  ])('in %s', async (_, loadArchive) => {
    const fixture = await createPhotoFixture(isTagged);
    await insertLogBatch(fixture, fixture.photoFields);
    expect((await loadArchive(fixture)).filePaths).toHaveLength(1);

    await fixture.withdrawPermission();

    expect((await loadArchive(fixture)).filePaths).toEqual([]);
  });

  test('in a letter that was scheduled before it', async () => {
    const fixture = await createPhotoFixture(isTagged);
    const publishAt = new Date(Date.now() + 60 * 60_000).toISOString();
    const letter = await insertWeeklyLetter(fixture, { ...fixture.photoFields, publishAt });

    await fixture.withdrawPermission();
    server.clock.advanceMinutes(61);

    expect((await getBody(fixture.guardian.get(`/weekly-letters/${letter.id}`))).media).toEqual([]);
  });

  test('in child mode on a staff device', async () => {
    const fixture = await createPhotoFixture(isTagged);
    const post = await insertBlogPost(fixture, fixture.photoFields);

    await fixture.withdrawPermission();

    expect((await getBody(fixture.childMode.get(`/blog-posts/${post.id}`))).media).toEqual([]);
  });
});
