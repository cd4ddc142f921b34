import { randomUUID } from 'node:crypto';

import { CHILD_GUARDIANS, GROUP_READERS, GROUP_STAFF } from './actorGroups';
import { insertPhotoPost } from '../../support/factories/blog';
import {
  createImage,
  insertPhoto,
  insertUnassignedPhoto,
  postMedia,
} from '../../support/factories/media';

// Content URLs are authorized by their signature, which media.test.ts covers.
export const SELF_SERVICE_ROUTES = ['POST /media', 'GET /media/{id}/content/{variant}'];

function createPhotoCase(route, allowed, insertCasePhoto, sendRequest) {
  async function prepare(fixture) {
    const photo = await insertCasePhoto(fixture);
    return { send: actor => sendRequest(actor, photo, fixture) };
  }
  return { route, allowed, prepare };
}

const getPhoto = (actor, photo) => actor.get(`/media/${photo.id}`);
const insertUntaggedPhoto = async fixture => (await insertPhotoPost(fixture)).photo;
const insertTaggedPhoto = async fixture => (await insertPhotoPost(fixture, [fixture.child])).photo;

export const CASES = [
  createPhotoCase('GET /media/{id}', ['teacher'], ({ teacher }) => insertPhoto(teacher), getPhoto),
  createPhotoCase('GET /media/{id}', GROUP_STAFF, insertUnassignedPhoto, getPhoto),
  createPhotoCase('GET /media/{id}', GROUP_READERS, insertUntaggedPhoto, getPhoto),
  createPhotoCase(
    'GET /media/{id}',
    [...GROUP_STAFF, ...CHILD_GUARDIANS, 'childMode'],
    insertTaggedPhoto,
    getPhoto
  ),
  createPhotoCase(
    'POST /media/{id}/rotated-copy',
    GROUP_STAFF,
    insertUntaggedPhoto,
    (actor, photo) => actor.post(`/media/${photo.id}/rotated-copy`, { id: randomUUID() })
  ),
  createPhotoCase(
    'DELETE /unassigned-media/{id}',
    GROUP_STAFF,
    insertUnassignedPhoto,
    (actor, photo) => actor.delete(`/unassigned-media/${photo.id}`)
  ),
  createPhotoCase(
    'POST /children/{id}/photo-review',
    GROUP_STAFF,
    insertUntaggedPhoto,
    (actor, photo, { child }) =>
      actor.post(`/children/${child.id}/photo-review`, {
        reviewedMediaIds: [photo.id],
        taggedMediaIds: [],
      })
  ),
  {
    route: 'GET /unassigned-media',
    allowed: GROUP_STAFF,
    prepare: ({ groupIds }) => ({
      send: actor => actor.get('/unassigned-media', { groupId: groupIds.group }),
    }),
  },
  {
    route: 'POST /unassigned-media',
    allowed: GROUP_STAFF,
    prepare: ({ groupIds }) => ({
      async send(actor) {
        const mediaId = randomUUID();
        await postMedia(actor, await createImage().jpeg().toBuffer(), { id: mediaId });
        return actor.post('/unassigned-media', {
          id: randomUUID(),
          groupId: groupIds.group,
          mediaIds: [mediaId],
        });
      },
    }),
  },
  {
    route: 'PUT /children/{id}/photo-permission',
    allowed: [...GROUP_STAFF, 'guardian'],
    prepare: ({ child, guardian }) => ({
      send: actor =>
        actor.put(`/children/${child.id}/photo-permission`, {
          level: 'group',
          guardianUserId: guardian.id,
        }),
    }),
  },
  {
    route: 'GET /photo-permissions',
    allowed: GROUP_STAFF,
    prepare: ({ child }) => ({ secret: child.id, send: actor => actor.get('/photo-permissions') }),
  },
  {
    route: 'GET /children/{id}/photo-review',
    allowed: GROUP_STAFF,
    prepare: ({ child }) => ({ send: actor => actor.get(`/children/${child.id}/photo-review`) }),
  },
];
