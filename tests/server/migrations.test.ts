import * as markReviewTags from '@kvist/server/db/migrations/20270108120000_mark_review_tags';
import { afterAll, expect, inject, test } from 'vitest';

import { getBody, toFixture } from '../support/actors';
import { insertPhotoPost } from '../support/factories/blog';
import { createTestServer } from '../support/server/createTestServer';
import { importFixture } from '../support/server/importFixture';

const server = await createTestServer(inject('templateName'));

afterAll(() => server.stop());

test('keeps the photo tags that were stored before mark_review_tags', async () => {
  const fixture = toFixture(server.url, await importFixture(server));
  const { post } = await insertPhotoPost(fixture, [fixture.child]);
  await markReviewTags.down(server.db);

  await markReviewTags.up(server.db);

  expect(await getBody(fixture.teacher.get(`/blog-posts/${post.id}`))).toMatchObject({
    media: [{ taggedChildIds: [fixture.child.id], restriction: 'ownFamily' }],
  });
});
