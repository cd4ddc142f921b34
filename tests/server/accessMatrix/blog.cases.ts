import { GROUP_ADULTS, GROUP_GUARDIANS, GROUP_READERS, GROUP_STAFF } from './actorGroups';
import {
  buildBlogPost,
  buildComment,
  insertBlogPost,
  insertComment,
} from '../../support/factories/blog';

function createPostCase(route, allowed, sendRequest, postFields = {}) {
  async function prepare(fixture) {
    const post = await insertBlogPost(fixture, postFields);
    return { send: actor => sendRequest(actor, post) };
  }
  return { route, allowed, prepare };
}

function createListCase(path, allowed, postFields = {}) {
  async function prepare(fixture) {
    const post = await insertBlogPost(fixture, postFields);
    return { secret: post.id, send: actor => actor.get(path) };
  }
  return { route: `GET ${path}`, allowed, prepare };
}

function createCommentCase(method, allowed, body?) {
  async function prepare(fixture) {
    const comment = await insertComment(fixture.guardian, await insertBlogPost(fixture));
    return { send: actor => actor[method](`/comments/${comment.id}`, body) };
  }
  return { route: `${method.toUpperCase()} /comments/{id}`, allowed, prepare };
}

const DEPARTMENT_POST = { audience: 'department' };

export const CASES = [
  createListCase('/feed', GROUP_ADULTS),
  createListCase('/blog-posts', GROUP_READERS),
  createListCase('/blog-posts', GROUP_STAFF, { ...DEPARTMENT_POST, status: 'draft' }),
  createListCase(
    '/blog-posts',
    [...GROUP_READERS, 'departmentTeacher', 'departmentGuardian'],
    DEPARTMENT_POST
  ),
  {
    route: 'GET /blog-posts',
    allowed: GROUP_STAFF,
    async prepare(fixture) {
      const post = await insertBlogPost(fixture, DEPARTMENT_POST);
      await fixture.teacher.delete(`/blog-posts/${post.id}`);
      return { secret: post.id, send: actor => actor.get('/blog-posts', { status: 'deleted' }) };
    },
  },
  {
    route: 'POST /blog-posts',
    allowed: GROUP_STAFF,
    prepare: fixture => ({ send: actor => actor.post('/blog-posts', buildBlogPost(fixture)) }),
  },
  createPostCase('GET /blog-posts/{id}', GROUP_READERS, (actor, post) =>
    actor.get(`/blog-posts/${post.id}`)
  ),
  createPostCase(
    'PATCH /blog-posts/{id}',
    GROUP_STAFF,
    (actor, post) => actor.patch(`/blog-posts/${post.id}`, { version: 1, title: 'Ny' }),
    DEPARTMENT_POST
  ),
  createPostCase(
    'DELETE /blog-posts/{id}',
    GROUP_STAFF,
    (actor, post) => actor.delete(`/blog-posts/${post.id}`),
    DEPARTMENT_POST
  ),
  createPostCase('POST /blog-posts/{id}/restore', GROUP_STAFF, (actor, post) =>
    actor.post(`/blog-posts/${post.id}/restore`)
  ),
  createPostCase('POST /blog-posts/{id}/read', GROUP_GUARDIANS, (actor, post) =>
    actor.post(`/blog-posts/${post.id}/read`)
  ),
  createPostCase('GET /blog-posts/{id}/read-receipts', GROUP_STAFF, (actor, post) =>
    actor.get(`/blog-posts/${post.id}/read-receipts`)
  ),
  createPostCase('GET /comments', GROUP_ADULTS, (actor, post) =>
    actor.get('/comments', { parentType: 'blog', parentId: post.id })
  ),
  createPostCase('POST /comments', GROUP_ADULTS, (actor, post) =>
    actor.post('/comments', buildComment(post))
  ),
  createCommentCase('get', GROUP_ADULTS),
  createCommentCase('patch', ['guardian'], { version: 1, body: 'Ändrad' }),
  createCommentCase('delete', ['guardian', ...GROUP_STAFF]),
];
