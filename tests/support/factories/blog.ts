import { randomUUID } from 'node:crypto';

import { createRichText } from '@kvist/contract/richText';

import { getBody } from '../actors';
import { insertPhoto } from './media';

export function buildBlogPost(fixture, fields = {}) {
  return {
    id: randomUUID(),
    groupId: fixture.groupIds.group,
    audience: 'group',
    body: createRichText('Vi var i skogen.'),
    ...fields,
  };
}

export function insertBlogPost(fixture, fields = {}) {
  return getBody(fixture.teacher.post('/blog-posts', buildBlogPost(fixture, fields)));
}

/** Inserts a post with one photo, in which `taggedChildren` are tagged. */
export async function insertPhotoPost(fixture, taggedChildren = [], fields = {}) {
  const photo = await insertPhoto(fixture.teacher);
  const photoTags = { [photo.id]: taggedChildren.map(child => child.id) };
  return {
    photo,
    post: await insertBlogPost(fixture, { mediaIds: [photo.id], photoTags, ...fields }),
  };
}

export function buildComment(parent, fields = {}) {
  return { id: randomUUID(), parentType: 'blog', parentId: parent.id, body: 'Så fint!', ...fields };
}

export function insertComment(actor, parent, fields = {}) {
  return getBody(actor.post('/comments', buildComment(parent, fields)));
}
