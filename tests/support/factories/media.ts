import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { getBody } from '../actors';

export const PDF_CONTENT = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n'
);

export function createImage({ width = 40, height = 30, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function postMedia(actor, content, fields = {}) {
  return actor
    .post('/media')
    .field({ id: randomUUID(), fileName: 'foto.jpg', source: 'camera', ...fields })
    .attach('file', content, 'upload');
}

export async function insertPhoto(actor) {
  return getBody(postMedia(actor, await createImage().jpeg().toBuffer()));
}

export async function insertUnassignedPhoto({ teacher, groupIds }) {
  const photo = await insertPhoto(teacher);
  await getBody(
    teacher.post('/unassigned-media', {
      id: randomUUID(),
      groupId: groupIds.group,
      mediaIds: [photo.id],
    })
  );
  return photo;
}

export function answerPhotoPermission(guardian, child, level) {
  return getBody(guardian.put(`/children/${child.id}/photo-permission`, { level }));
}
