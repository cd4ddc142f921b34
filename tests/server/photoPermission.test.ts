import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import { buildBlogPost, insertBlogPost, insertPhotoPost } from '../support/factories/blog';
import { insertTalk, updateTalk } from '../support/factories/developmentTalks';
import { insertLogEntry } from '../support/factories/learningLog';
import { answerPhotoPermission, insertPhoto } from '../support/factories/media';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

const VISIBLE = { inList: true, byId: true };
const HIDDEN = { inList: false, byId: false };

let fixture, teacher, child, guardian, coGuardian, otherGuardian;

beforeEach(async () => {
  fixture = await createFixture();
  ({ teacher, child, guardian, coGuardian, otherGuardian } = fixture);
});

async function getVisibility(actor, photo) {
  const { items } = await getBody(actor.get('/blog-posts'));
  return {
    inList: JSON.stringify(items).includes(photo.id),
    byId: (await actor.get(`/media/${photo.id}`)).ok,
  };
}

function completeReview(reviewer, reviewedPhotos, taggedPhotos) {
  return getBody(
    reviewer.post(`/children/${child.id}/photo-review`, {
      reviewedMediaIds: reviewedPhotos.map(({ id }) => id),
      taggedMediaIds: taggedPhotos.map(({ id }) => id),
    })
  );
}

describe('a tagged photo', () => {
  test("keeps a colleague's newer tag when an editor replaces the tags that it has seen", async () => {
    const { otherChild } = fixture;
    const { id } = await insertPhoto(teacher);
    await insertBlogPost(fixture, {
      mediaIds: [id],
      photoTags: { [id]: [child.id, otherChild.id] },
    });

    const { media } = await insertBlogPost(fixture, {
      mediaIds: [id],
      basePhotoTags: { [id]: [child.id] },
      photoTags: { [id]: [] },
    });

    expect(media).toMatchObject([{ taggedChildIds: [otherChild.id] }]);
  });

  test.each([
    { answers: ['group', 'group'], ownFamily: VISIBLE, otherFamily: VISIBLE },
    { answers: ['group', 'ownLog'], ownFamily: VISIBLE, otherFamily: HIDDEN },
    { answers: ['group'], ownFamily: VISIBLE, otherFamily: HIDDEN },
    { answers: [], ownFamily: VISIBLE, otherFamily: HIDDEN },
    { answers: ['group', 'none'], ownFamily: HIDDEN, otherFamily: HIDDEN },
  ])(
    'follows the strictest of the answers $answers',
    async ({ answers, ownFamily, otherFamily }) => {
      const { photo } = await insertPhotoPost(fixture, [child]);

      for (const [index, level] of answers.entries())
        await answerPhotoPermission([guardian, coGuardian][index], child, level);

      expect(await getVisibility(guardian, photo)).toEqual(ownFamily);
      expect(await getVisibility(otherGuardian, photo)).toEqual(otherFamily);
    }
  );

  test('is marked siblingsOnly when two ownLog children are in it', async () => {
    const { post } = await insertPhotoPost(fixture, [child, fixture.otherChild]);

    expect(post.media[0].restriction).toBe('siblingsOnly');
  });

  test('keeps its tags when it is attached to another post', async () => {
    const { photo } = await insertPhotoPost(fixture, [child]);

    await insertBlogPost(fixture, { mediaIds: [photo.id] });

    expect(await getVisibility(otherGuardian, photo)).toEqual(HIDDEN);
  });

  test("keeps its tags when another group's teacher sends an empty tag list", async () => {
    const { photo } = await insertPhotoPost(fixture, [child], { audience: 'department' });
    const fields = {
      groupId: fixture.groupIds.departmentGroup,
      mediaIds: [photo.id],
      photoTags: { [photo.id]: [] },
    };

    await getBody(fixture.departmentTeacher.post('/blog-posts', buildBlogPost(fixture, fields)));

    expect(await getVisibility(fixture.departmentGuardian, photo)).toEqual(HIDDEN);
  });

  test('passes its tags to a rotated copy', async () => {
    const { photo } = await insertPhotoPost(fixture, [child]);

    const copy = await getBody(
      teacher.post(`/media/${photo.id}/rotated-copy`, { id: randomUUID() })
    );

    expect(copy).toMatchObject({
      width: photo.height,
      height: photo.width,
      taggedChildIds: [child.id],
    });
  });

  test("returns 404 for a tag of another group's child", async () => {
    const { id } = await insertPhoto(teacher);
    const input = buildBlogPost(fixture, {
      mediaIds: [id],
      photoTags: { [id]: [fixture.departmentChild.id] },
    });

    expect((await teacher.post('/blog-posts', input)).status).toBe(404);
  });
});

describe('a child who has group permission', () => {
  beforeEach(async () => {
    await answerPhotoPermission(guardian, child, 'group');
    await answerPhotoPermission(coGuardian, child, 'group');
  });

  test.each([
    ['a guardian withdraws', () => answerPhotoPermission(guardian, child, 'ownLog')],
    ['the child becomes protected', () => fixture.changeRoster({ child: { isProtected: true } })],
    [
      'a guardian without an answer is added',
      () => fixture.changeRoster({ newGuardian: { name: 'Kim Berg', guardianOf: ['child'] } }),
    ],
  ])('is hidden in old tagged and untagged photos when %s', async (_, removePermission) => {
    const tagged = await insertPhotoPost(fixture, [child]);
    const untagged = await insertPhotoPost(fixture);

    await removePermission();

    expect(await getVisibility(otherGuardian, tagged.photo)).toEqual(HIDDEN);
    expect(await getVisibility(otherGuardian, untagged.photo)).toEqual(HIDDEN);
  });

  test.each([
    ['tagged', true],
    ['untagged', false],
  ])('is hidden in a %s photo that was queued before the withdrawal', async (_, isTagged) => {
    await answerPhotoPermission(guardian, child, 'ownLog');

    const { photo } = await insertPhotoPost(fixture, isTagged ? [child] : [], {
      knownRestrictedChildIds: [fixture.otherChild.id],
    });

    expect(await getVisibility(otherGuardian, photo)).toEqual(HIDDEN);
  });

  test('causes no review when the author knew of the withdrawal', async () => {
    await answerPhotoPermission(guardian, child, 'ownLog');

    const { photo } = await insertPhotoPost(fixture, [], {
      knownRestrictedChildIds: [child.id, fixture.otherChild.id],
    });

    expect(await getVisibility(otherGuardian, photo)).toEqual(VISIBLE);
  });

  test('leaves the photos under review visible to their own family', async () => {
    const { photo } = await insertPhotoPost(fixture);

    await answerPhotoPermission(guardian, child, 'ownLog');

    expect(await getVisibility(guardian, photo)).toEqual(VISIBLE);
  });

  test('gets a review of the untagged photos only', async () => {
    await insertPhotoPost(fixture, [fixture.otherChild]);
    const untagged = await insertPhotoPost(fixture);

    await answerPhotoPermission(guardian, child, 'none');

    expect(await listIds(teacher.get(`/children/${child.id}/photo-review`))).toEqual([
      untagged.photo.id,
    ]);
  });

  test('stays hidden after the review only in the photos that staff selected', async () => {
    const { photo: withChild } = await insertPhotoPost(fixture);
    const { photo: withoutChild } = await insertPhotoPost(fixture);
    await answerPhotoPermission(guardian, child, 'ownLog');

    await completeReview(teacher, [withChild, withoutChild], [withChild]);

    expect(await getVisibility(otherGuardian, withChild)).toEqual(HIDDEN);
    expect(await getVisibility(otherGuardian, withoutChild)).toEqual(VISIBLE);
  });

  test("does not exempt a photo from another child's review by being selected in it", async () => {
    await answerPhotoPermission(otherGuardian, fixture.otherChild, 'group');
    const { photo } = await insertPhotoPost(fixture);
    await answerPhotoPermission(guardian, child, 'ownLog');
    await completeReview(teacher, [photo], [photo]);

    await answerPhotoPermission(otherGuardian, fixture.otherChild, 'ownLog');

    expect(await getVisibility(guardian, photo)).toEqual(HIDDEN);
  });

  describe('and loses it after a move to another group', () => {
    const MOVED = { group: 'departmentGroup' };
    let photo;

    async function withdrawAfterMove(rosterChanges) {
      ({ photo } = await insertPhotoPost(fixture));
      await fixture.changeRoster({ child: MOVED, ...rosterChanges });
      await answerPhotoPermission(guardian, child, 'ownLog');
    }

    test.each([
      ['has staff', {}, 0],
      ['has no staff', { teacher: null, colleague: null }, 1],
    ])(
      'has the old photos reviewed by the right team when that group %s',
      async (_, rosterChanges, expectedCount) => {
        await withdrawAfterMove(rosterChanges);

        const request = fixture.departmentTeacher.get(`/children/${child.id}/photo-review`);

        expect(await listIds(request)).toHaveLength(expectedCount);
      }
    );

    test('lets the new team release the photos of a group without staff', async () => {
      await withdrawAfterMove({ teacher: null, colleague: null });

      await completeReview(fixture.departmentTeacher, [photo], []);

      expect(await getVisibility(otherGuardian, photo)).toEqual(VISIBLE);
    });
  });

  test('is hidden in tagged photos after their row is deleted', async () => {
    const { photo } = await insertPhotoPost(fixture, [child]);

    await server.db('users').where({ id: child.id }).delete();

    expect(await getVisibility(otherGuardian, photo)).toEqual(HIDDEN);
  });
});

test('shows staff a paper answer and who has not answered', async () => {
  await getBody(
    teacher.put(`/children/${child.id}/photo-permission`, {
      level: 'none',
      guardianUserId: guardian.id,
    })
  );

  const { items } = await getBody(teacher.get('/photo-permissions'));

  expect(items[0]).toMatchObject({
    childName: 'Elsa Berg',
    level: 'none',
    guardians: [
      { displayName: 'Anders Berg', level: null },
      { displayName: 'Maria Berg', level: 'none', isPaperAnswer: true },
    ],
  });
});

describe('a department post and a withdrawal in another group', () => {
  async function getKnownRestrictions() {
    const [group] = (await getBody(teacher.get('/groups'))).items;
    return {
      knownRestrictedChildIds: [child.id, fixture.otherChild.id],
      knownDepartmentRestrictionAt: group.latestDepartmentRestrictionAt,
    };
  }

  async function getPostVisibility(knownRestrictions) {
    const fields = { audience: 'department', ...knownRestrictions };
    return getVisibility(guardian, (await insertPhotoPost(fixture, [], fields)).photo);
  }

  const answerInOtherGroup = level =>
    answerPhotoPermission(fixture.departmentGuardian, fixture.departmentChild, level);

  beforeEach(() => answerInOtherGroup('group'));

  test('hides an untagged photo that was queued before the withdrawal', async () => {
    const knownRestrictions = await getKnownRestrictions();

    await answerInOtherGroup('ownLog');

    expect(await getPostVisibility(knownRestrictions)).toEqual(HIDDEN);
  });

  test('causes no review when the author knew of the withdrawal', async () => {
    await answerInOtherGroup('ownLog');

    expect(await getPostVisibility(await getKnownRestrictions())).toEqual(VISIBLE);
  });
});

test('applies a tag on a rotated copy to the original', async () => {
  const { photo } = await insertPhotoPost(fixture);
  const id = randomUUID();
  await getBody(teacher.post(`/media/${photo.id}/rotated-copy`, { id }));

  await insertBlogPost(fixture, { mediaIds: [id], photoTags: { [id]: [child.id] } });

  expect(await getVisibility(otherGuardian, photo)).toEqual(HIDDEN);
});

test('removes a tag from the original when it is removed from a rotated copy', async () => {
  const { photo } = await insertPhotoPost(fixture, [child]);
  const id = randomUUID();
  await getBody(teacher.post(`/media/${photo.id}/rotated-copy`, { id }));

  await insertBlogPost(fixture, { mediaIds: [id], photoTags: { [id]: [] } });

  expect(await getVisibility(otherGuardian, photo)).toEqual(VISIBLE);
});

test("leaves another family's restricted photo out of the entries that staff show in a talk", async () => {
  const { id } = await insertPhoto(teacher);
  const photoTags = { [id]: [child.id, fixture.otherChild.id] };
  const entry = await insertLogEntry(teacher, child, { mediaIds: [id], photoTags });
  const talk = await insertTalk(teacher, child);
  await updateTalk(teacher, talk, { logEntryIds: [entry.id] });

  const { items } = await getBody(teacher.get(`/development-talks/${talk.id}/log-entries`));

  expect(items).toMatchObject([{ id: entry.id, media: [] }]);
});
