import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import type { Media, MediaSource, MediaUpload } from '@kvist/contract/media';

import { createImageContent, readMediaContent, type MediaContent } from './content';
import { processImage } from './images';
import { listMedia } from './queries';
import { signMedia, type MediaVariant, type UnsignedMedia } from './signedUrls';
import { getMediaOwner, requireAttachableMedia, requireReadableMedia } from '../../access/media';
import type { Dependencies, RequestContext } from '../../context';
import { buildSql, runInTransaction } from '../../db/query';
import { ConflictError, NotFoundError } from '../../http/errors';
import type { CreateResult } from '../../http/router';
import { copyPhotoRestrictions } from '../photoPermission/photoTags';

interface StoredMedia extends UnsignedMedia {
  source: MediaSource;
  storageRef: string;
}

export function getStorageKey(storageRef: string, variant: MediaVariant): string {
  return `${storageRef}.${variant}`;
}

export async function getMedia(context: RequestContext, id: string): Promise<Media> {
  await requireReadableMedia(context, [id]);
  const page = await listMedia(context, buildSql(context.db, 'media.id = :id', { id }), {
    limit: 1,
  });
  return page.items[0];
}

/** Stores the objects before the row, so that a row never refers to a missing object. */
async function storeMedia(
  context: RequestContext,
  { id, source }: Pick<MediaUpload, 'id' | 'source'>,
  { metadata, full, thumbnail }: MediaContent
): Promise<CreateResult<Media>> {
  const { db, clock, principal, mediaStorage } = context;
  // Not derived from id: a repeated or foreign id must not overwrite a stored object.
  const storageRef = randomUUID();
  const fullKey = getStorageKey(storageRef, 'full');
  const thumbnailKey = getStorageKey(storageRef, 'thumbnail');
  await Promise.all([
    mediaStorage.putObject(fullKey, full),
    thumbnail && mediaStorage.putObject(thumbnailKey, thumbnail),
  ]);

  const owner = getMediaOwner(principal);
  const insertedRows = await db('media')
    .insert({ id, source, storageRef, createdAt: clock.getCurrentTime(), ...owner, ...metadata })
    .onConflict('id')
    .ignore()
    .returning('id');
  if (insertedRows.length > 0) {
    return { record: signMedia(context, { id, ...metadata }), isNew: true };
  }

  await Promise.all([mediaStorage.deleteObject(fullKey), mediaStorage.deleteObject(thumbnailKey)]);
  const ownRow = await db('media')
    .where({ id, ...owner })
    .first('id');
  if (!ownRow) throw new ConflictError('id_conflict', `id (${id}) is already in use`);
  return { record: await getMedia(context, id), isNew: false };
}

export async function createMedia(
  context: RequestContext,
  upload: MediaUpload,
  filePath: string
): Promise<CreateResult<Media>> {
  return storeMedia(context, upload, await readMediaContent(filePath, upload.fileName));
}

/** The caller checks access. Only an image has a thumbnail. */
export async function openMedia(
  { db, mediaStorage }: Dependencies,
  id: string,
  variant: MediaVariant
): Promise<{ media: StoredMedia; stream: Readable }> {
  const media = await db<StoredMedia>('media').where({ id }).first();
  if (!media || (variant === 'thumbnail' && media.kind !== 'image')) {
    throw new NotFoundError('mediaId', id);
  }
  return { media, stream: await mediaStorage.getObject(getStorageKey(media.storageRef, variant)) };
}

/** Media is immutable and cached by id, so rotation makes a copy that inherits the restrictions. */
export async function createRotatedCopy(
  context: RequestContext,
  sourceId: string,
  copyId: string
): Promise<CreateResult<Media>> {
  await requireAttachableMedia(context, [sourceId]);
  const { media, stream } = await openMedia(context, sourceId, 'full');
  const content = createImageContent(await processImage(await buffer(stream), 90), media.fileName);
  return runInTransaction(context, async transaction => {
    const { isNew } = await storeMedia(transaction, { id: copyId, source: media.source }, content);
    if (isNew) await copyPhotoRestrictions(transaction.db, sourceId, copyId);
    return { record: await getMedia(transaction, copyId), isNew };
  });
}
