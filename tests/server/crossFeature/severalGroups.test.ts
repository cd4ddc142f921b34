import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { getBody, listIds } from '../../support/actors';
import { insertAssignment } from '../../support/factories/assignments';
import { insertBlogPost, insertComment } from '../../support/factories/blog';
import { insertHomework } from '../../support/factories/homework';
import { answerPhotoPermission, insertUnassignedPhoto } from '../../support/factories/media';
import { insertActivity, insertPlan } from '../../support/factories/plans';
import { insertWeeklyLetter } from '../../support/factories/weeklyLetters';
import { createFixture } from '../../support/server/fixture';

let fixture, teacher;

beforeEach(async () => {
  fixture = await createFixture({
    teacher: { group: ['group', 'departmentGroup'] },
    schoolTeacher: { group: ['class', 'otherClass'] },
  });
  ({ teacher } = fixture);
});

test.each([
  ['/blog-posts', insertBlogPost, 'teacher', 'departmentGroup'],
  ['/weekly-letters', insertWeeklyLetter, 'teacher', 'departmentGroup'],
  ['/plans', insertPlan, 'teacher', 'departmentGroup'],
  ['/homework', insertHomework, 'schoolTeacher', 'otherClass'],
  ['/assignments', insertAssignment, 'schoolTeacher', 'otherClass'],
])(
  'a published record in %s cannot move to another group',
  async (path, insertRecord, actorKey, groupKey) => {
    const { id } = await insertRecord(fixture);

    const { body } = await fixture[actorKey].patch(`${path}/${id}`, {
      version: 1,
      groupId: fixture.groupIds[groupKey],
    });

    expect(body.code).toBe('group_fixed');
  }
);

test('a draft plan moves with its activities', async () => {
  const plan = await insertPlan(fixture, { status: 'draft' });
  const activity = await insertActivity(fixture, plan);
  const groupId = fixture.groupIds.departmentGroup;

  await getBody(teacher.patch(`/plans/${plan.id}`, { version: 1, groupId }));

  expect(await listIds(teacher.get('/plan-activities', { groupId }))).toEqual([activity.id]);
});

test("a post with a guardian's comment cannot widen to the department", async () => {
  const post = await insertBlogPost(fixture);
  await insertComment(fixture.guardian, post);

  const { body } = await teacher.patch(`/blog-posts/${post.id}`, {
    version: 1,
    audience: 'department',
  });

  expect(body.code).toBe('audience_fixed');
});

describe("one group's unassigned photo in a post to another group", () => {
  test.each([
    ['the photo', photo => photo],
    [
      'its rotated copy',
      ({ id }) => getBody(teacher.post(`/media/${id}/rotated-copy`, { id: randomUUID() })),
    ],
  ])('a withdrawal in the first group hides %s', async (_, preparePhoto) => {
    const { child, guardian, coGuardian, departmentGuardian, groupIds } = fixture;
    for (const actor of [guardian, coGuardian]) await answerPhotoPermission(actor, child, 'group');
    const photo = await preparePhoto(await insertUnassignedPhoto(fixture));
    const post = await insertBlogPost(fixture, {
      groupId: groupIds.departmentGroup,
      mediaIds: [photo.id],
    });

    await answerPhotoPermission(guardian, child, 'none');

    expect((await getBody(departmentGuardian.get(`/blog-posts/${post.id}`))).media).toEqual([]);
  });
});
