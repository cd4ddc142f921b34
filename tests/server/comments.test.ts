import { expect, test } from 'vitest';

import { getBody } from '../support/actors';
import { buildComment, insertBlogPost, insertComment } from '../support/factories/blog';
import { createFixture } from '../support/server/fixture';

async function listComments(actor, post) {
  return (await getBody(actor.get('/comments', { parentType: 'blog', parentId: post.id }))).items;
}

test("shows another family the author's name but not their id", async () => {
  const fixture = await createFixture();
  const post = await insertBlogPost(fixture);
  await insertComment(fixture.guardian, post);

  expect(await listComments(fixture.otherGuardian, post)).toMatchObject([
    { authorName: 'Maria Berg', authorId: null },
  ]);
});

test('marks an edited comment', async () => {
  const fixture = await createFixture();
  const comment = await insertComment(fixture.guardian, await insertBlogPost(fixture));

  const edited = await getBody(
    fixture.guardian.patch(`/comments/${comment.id}`, { version: 1, body: 'Rättat' })
  );

  expect(edited).toMatchObject({ body: 'Rättat', editedAt: expect.any(String) });
});

test('refuses a body over 2000 characters', async () => {
  const fixture = await createFixture();
  const input = buildComment(await insertBlogPost(fixture), { body: 'a'.repeat(2001) });

  expect((await fixture.guardian.post('/comments', input)).status).toBe(400);
});

test('does not recreate a removed comment when its POST is retried', async () => {
  const fixture = await createFixture();
  const post = await insertBlogPost(fixture);
  const { id } = await insertComment(fixture.guardian, post);
  await fixture.teacher.delete(`/comments/${id}`);

  await fixture.guardian.post('/comments', buildComment(post, { id }));

  expect(await listComments(fixture.teacher, post)).toEqual([]);
});

test.each(['guardian', 'coGuardian', 'child'])(
  'shows a comment to staff and the author only when %s is protected',
  async protectedKey => {
    const fixture = await createFixture({ [protectedKey]: { isProtected: true } });
    const post = await insertBlogPost(fixture);
    await insertComment(fixture.guardian, post);

    const commentCounts = {};
    for (const key of ['teacher', 'guardian', 'coGuardian', 'otherGuardian']) {
      commentCounts[key] = (await listComments(fixture[key], post)).length;
    }

    expect(commentCounts).toEqual({ teacher: 1, guardian: 1, coGuardian: 0, otherGuardian: 0 });
  }
);

test('leaves hidden comments out of commentCount', async () => {
  const fixture = await createFixture({ guardian: { isProtected: true } });
  const post = await insertBlogPost(fixture);
  await insertComment(fixture.guardian, post);

  expect((await getBody(fixture.otherGuardian.get(`/blog-posts/${post.id}`))).commentCount).toBe(0);
});

test("shows a protected teacher's comment without their name or id", async () => {
  const fixture = await createFixture({ teacher: { isProtected: true } });
  const post = await insertBlogPost(fixture);
  await insertComment(fixture.teacher, post, { body: 'Tack!' });

  const query = { parentType: 'blog', parentId: post.id };
  const { items } = await getBody(fixture.guardian.get('/comments', query));

  expect(items).toMatchObject([{ body: 'Tack!', authorName: null, authorId: null }]);
});
