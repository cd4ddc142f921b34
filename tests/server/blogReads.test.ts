import { expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import { insertBlogPost, insertPhotoPost } from '../support/factories/blog';
import { answerPhotoPermission } from '../support/factories/media';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

test('pages through every post once, newest first', async () => {
  const fixture = await createFixture();
  const posts = [
    await insertBlogPost(fixture),
    await insertBlogPost(fixture),
    await insertBlogPost(fixture),
  ];

  const firstPage = await getBody(fixture.guardian.get('/blog-posts', { limit: 2 }));
  const secondPage = await getBody(
    fixture.guardian.get('/blog-posts', { limit: 2, cursor: firstPage.nextCursor })
  );

  expect(firstPage.items).toMatchObject([{ id: posts[2].id }, { id: posts[1].id }]);
  expect(secondPage).toMatchObject({ items: [{ id: posts[0].id }], nextCursor: null });
});

test('filters by the month in Stockholm', async () => {
  const fixture = await createFixture();
  const { id } = await insertBlogPost(fixture);
  await server.db('blogPosts').where({ id }).update({ publishedAt: '2026-10-31T23:30:00Z' });

  expect(await listIds(fixture.teacher.get('/blog-posts', { month: '2026-10' }))).toEqual([]);
  expect(await listIds(fixture.teacher.get('/blog-posts', { month: '2026-11' }))).toEqual([id]);
});

test("lists only the selected sibling's posts", async () => {
  const fixture = await createFixture({ guardian: { guardianOf: ['child', 'departmentChild'] } });
  const post = await insertBlogPost(fixture);

  expect(await listIds(fixture.guardian.get('/blog-posts', { childId: fixture.child.id }))).toEqual(
    [post.id]
  );
  expect(
    await listIds(fixture.guardian.get('/blog-posts', { childId: fixture.departmentChild.id }))
  ).toEqual([]);
});

test('shows a family that has moved only the posts from before the move', async () => {
  const fixture = await createFixture();
  const earlierPost = await insertBlogPost(fixture);

  await fixture.changeRoster({ child: { group: 'otherDepartmentGroup' } });
  await insertBlogPost(fixture);

  expect(await listIds(fixture.guardian.get('/blog-posts'))).toEqual([earlierPost.id]);
});

test('hides the posts from before a child joined the group', async () => {
  const fixture = await createFixture();
  await insertBlogPost(fixture);

  await fixture.changeRoster({ departmentChild: { group: 'group' } });

  expect(await listIds(fixture.departmentGuardian.get('/blog-posts'))).toEqual([]);
});

test('returns 403 once the roster has dropped the guardian', async () => {
  const fixture = await createFixture();

  await fixture.changeRoster({ guardian: null });

  expect((await fixture.guardian.get('/blog-posts')).status).toBe(403);
});

test("sends a family no other child's id", async () => {
  const fixture = await createFixture();
  const { guardian, otherGuardian, otherChild } = fixture;
  await answerPhotoPermission(otherGuardian, otherChild, 'group');
  const { photo } = await insertPhotoPost(fixture, [otherChild], { childIds: [otherChild.id] });

  const { text } = await guardian.get('/blog-posts');

  expect(text).toContain(photo.id);
  expect(text).not.toContain(otherChild.id);
});

test('hides a protected author from families', async () => {
  const fixture = await createFixture({ teacher: { isProtected: true } });
  const post = await insertBlogPost(fixture);

  expect(await getBody(fixture.guardian.get(`/blog-posts/${post.id}`))).toMatchObject({
    authorId: null,
    authorName: null,
  });
});

test('tracks the unread count per guardian', async () => {
  const fixture = await createFixture();
  const post = await insertBlogPost(fixture);

  await fixture.guardian.post(`/blog-posts/${post.id}/read`);

  expect((await getBody(fixture.guardian.get('/feed'))).unreadBlogPostCount).toBe(0);
  expect((await getBody(fixture.coGuardian.get('/feed'))).unreadBlogPostCount).toBe(1);
});

test("counts a child once when both of the child's guardians have read", async () => {
  const fixture = await createFixture();
  const path = `/blog-posts/${(await insertBlogPost(fixture)).id}`;

  await fixture.guardian.post(`${path}/read`);
  await fixture.coGuardian.post(`${path}/read`);

  expect(await getBody(fixture.teacher.get(path))).toMatchObject({
    readChildCount: 1,
    audienceChildCount: 2,
  });
});

test("lists a department post's read receipts for the caller's own groups only", async () => {
  const fixture = await createFixture();
  const path = `/blog-posts/${(await insertBlogPost(fixture, { audience: 'department' })).id}`;
  await fixture.departmentGuardian.post(`${path}/read`);

  const { items } = await getBody(fixture.departmentTeacher.get(`${path}/read-receipts`));

  expect(items).toMatchObject([
    { childName: 'Alva Lund', guardians: [{ readAt: expect.any(String) }] },
  ]);
});
