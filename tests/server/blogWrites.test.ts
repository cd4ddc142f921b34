import { randomUUID } from 'node:crypto';

import { createRichText } from '@kvist/contract/richText';
import { beforeEach, describe, expect, test } from 'vitest';

import { getBody, listIds } from '../support/actors';
import {
  buildBlogPost,
  insertBlogPost,
  insertComment,
  insertPhotoPost,
} from '../support/factories/blog';
import { insertPhoto, insertUnassignedPhoto } from '../support/factories/media';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let fixture, teacher, colleague, guardian;

beforeEach(async () => {
  fixture = await createFixture();
  ({ teacher, colleague, guardian } = fixture);
});

describe('POST /blog-posts', () => {
  test('keeps the order and captions of the photos', async () => {
    const [first, second] = [await insertPhoto(teacher), await insertPhoto(teacher)];

    const post = await insertBlogPost(fixture, {
      mediaIds: [second.id, first.id],
      captions: { [first.id]: 'Spår' },
    });

    expect(post.media).toMatchObject([{ id: second.id }, { id: first.id, caption: 'Spår' }]);
  });

  test('creates one post from five simultaneous identical requests', async () => {
    const input = buildBlogPost(fixture);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => teacher.post('/blog-posts', input))
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, 200, 200, 200, 201]);
  });

  test('writes one audit event for a repeated request', async () => {
    const { id } = await insertBlogPost(fixture);
    await insertBlogPost(fixture, { id });

    expect(await server.db('auditEvents').where({ targetId: id })).toMatchObject([
      { action: 'blog.create', actorUserId: teacher.id },
    ]);
  });

  test("returns 409 for the id of another user's post", async () => {
    const { id } = await insertBlogPost(fixture);

    expect((await colleague.post('/blog-posts', buildBlogPost(fixture, { id }))).status).toBe(409);
  });

  test('refuses a post without title, text or media', async () => {
    const response = await teacher.post(
      '/blog-posts',
      buildBlogPost(fixture, { body: createRichText(' ') })
    );

    expect(response.body.code).toBe('empty_content');
  });

  test('writes nothing when one of the media ids is out of scope', async () => {
    const mediaIds = [(await insertPhoto(teacher)).id, (await insertPhoto(guardian)).id];

    const response = await teacher.post('/blog-posts', buildBlogPost(fixture, { mediaIds }));

    expect(response.status).toBe(404);
    expect(await listIds(teacher.get('/blog-posts'))).toEqual([]);
  });

  test("returns 404 for another group's child in childIds", async () => {
    const input = buildBlogPost(fixture, { childIds: [fixture.departmentChild.id] });

    expect((await teacher.post('/blog-posts', input)).status).toBe(404);
  });

  test('names the limit for a 21st photo', async () => {
    const input = buildBlogPost(fixture, {
      mediaIds: Array.from({ length: 21 }, () => randomUUID()),
    });

    expect((await teacher.post('/blog-posts', input)).body.fields.mediaIds).toContain('20');
  });

  test("moves a colleague's photo out of the unassigned media", async () => {
    const photo = await insertUnassignedPhoto(fixture);

    await getBody(colleague.post('/blog-posts', buildBlogPost(fixture, { mediaIds: [photo.id] })));

    expect(
      await listIds(teacher.get('/unassigned-media', { groupId: fixture.groupIds.group }))
    ).toEqual([]);
  });

  test('keeps a photo out of the unassigned media when its batch arrives after the post', async () => {
    const { photo } = await insertPhotoPost(fixture);
    const groupId = fixture.groupIds.group;

    await getBody(
      teacher.post('/unassigned-media', { id: randomUUID(), groupId, mediaIds: [photo.id] })
    );

    expect(await listIds(teacher.get('/unassigned-media', { groupId }))).toEqual([]);
  });
});

describe('PATCH /blog-posts/{id}', () => {
  test('leaves omitted fields unchanged', async () => {
    const { post } = await insertPhotoPost(fixture, [fixture.child], { audience: 'department' });

    const updated = await getBody(
      colleague.patch(`/blog-posts/${post.id}`, { version: 1, title: 'Ny' })
    );

    expect(updated).toMatchObject({
      title: 'Ny',
      body: post.body,
      audience: 'department',
      media: [{ taggedChildIds: [fixture.child.id] }],
    });
  });

  test.each([
    ['published', expect.any(String)],
    ['draft', null],
  ])('sets editedAt only for a post that was published (%s)', async (status, expectedEditedAt) => {
    const post = await insertBlogPost(fixture, { status });

    const updated = await getBody(
      teacher.patch(`/blog-posts/${post.id}`, { version: 1, status: 'published' })
    );

    expect(updated.editedAt).toEqual(expectedEditedAt);
  });

  test('returns version_conflict for a stale version', async () => {
    const post = await insertBlogPost(fixture);
    await colleague.patch(`/blog-posts/${post.id}`, { version: 1, title: 'Omars' });

    const response = await teacher.patch(`/blog-posts/${post.id}`, { version: 1, title: 'Saras' });

    expect([response.status, response.body.code]).toEqual([409, 'version_conflict']);
  });

  test("accepts a retried request without undoing a colleague's later edit", async () => {
    const path = `/blog-posts/${(await insertBlogPost(fixture)).id}`;
    await teacher.patch(path, { version: 1, title: 'Saras' });
    await colleague.patch(path, { version: 2, title: 'Omars' });

    const retried = await getBody(teacher.patch(path, { version: 1, title: 'Saras' }));

    expect(retried).toMatchObject({ title: 'Omars', version: 3 });
  });
});

describe('deletion', () => {
  let post;

  beforeEach(async () => {
    ({ post } = await insertPhotoPost(fixture));
    await insertComment(guardian, post);
    await getBody(teacher.delete(`/blog-posts/${post.id}`));
  });

  test('hides the post and its photo', async () => {
    expect((await guardian.get(`/blog-posts/${post.id}`)).status).toBe(404);
    expect((await guardian.get(`/media/${post.mediaIds[0]}`)).status).toBe(404);
  });

  test('restores the post with its photos and comments after 29 days', async () => {
    server.clock.advanceDays(29);
    await server.runJobs('purgeDeletedBlogPosts');

    const restored = await getBody(colleague.post(`/blog-posts/${post.id}/restore`));

    expect(restored).toMatchObject({ mediaIds: post.mediaIds, commentCount: 1, deletedAt: null });
  });

  test('purges the post after 30 days', async () => {
    server.clock.advanceDays(31);

    await server.runJobs('purgeDeletedBlogPosts');

    expect(await server.db('blogPosts').where({ id: post.id })).toEqual([]);
  });
});
