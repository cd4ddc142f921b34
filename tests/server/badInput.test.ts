import { beforeAll, expect, test } from 'vitest';

import { buildBlogPost } from '../support/factories/blog';
import { createFixture } from '../support/server/fixture';

let fixture;

beforeAll(async () => {
  fixture = await createFixture();
});

const postJsonText = text => fixture.teacher.post('/blog-posts').type('json').send(text);
const postFields = fields => fixture.teacher.post('/blog-posts', buildBlogPost(fixture, fields));

test.each([
  ['malformed JSON', () => postJsonText('{"id":'), 400],
  ['a JSON array', () => postJsonText('[]'), 400],
  ['a missing body', () => fixture.teacher.post('/blog-posts'), 400],
  [
    '100,000 nested arrays',
    () => postJsonText(`{"body":${'['.repeat(100_000)}${']'.repeat(100_000)}}`),
    400,
  ],
  ['a body over 1 MB', () => postFields({ title: 'a'.repeat(1024 * 1024) }), 413],
  ['a NUL character', () => postFields({ title: 'a\0b' }), 400],
  ['a lone surrogate', () => postFields({ title: '\ud83d' }), 400],
  ['a malformed id in the body', () => postFields({ groupId: '1' }), 400],
  ['a malformed id in the path', () => fixture.teacher.get('/blog-posts/1'), 400],
  ['invalid percent-encoding', () => fixture.teacher.get('/blog-posts/%E0%A4'), 400],
  [
    'a malformed X-School-Id',
    () => fixture.teacher.withHeaders({ 'X-School-Id': '1' }).get('/blog-posts'),
    400,
  ],
  ['a malformed cursor', () => fixture.teacher.get('/blog-posts', { cursor: 'x' }), 400],
  ['a limit over 100', () => fixture.teacher.get('/blog-posts', { limit: 101 }), 400],
  ['an upload without a file', () => fixture.teacher.post('/media', {}), 400],
  [
    'a truncated multipart body',
    () =>
      fixture.teacher
        .post('/media')
        .set('Content-Type', 'multipart/form-data; boundary=x')
        .send('--x\r\n'),
    400,
  ],
  ['an unknown route', () => fixture.teacher.get('/unknown'), 404],
])('answers %s in the error format', async (_, sendRequest, expectedStatus) => {
  const { status, body } = await sendRequest();

  expect({ status, body }).toMatchObject({
    status: expectedStatus,
    body: { code: expect.any(String), message: expect.any(String) },
  });
});
