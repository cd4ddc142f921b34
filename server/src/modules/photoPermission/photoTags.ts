import type { AttachmentDetails } from '@kvist/contract/media';
import { isStaffRole } from '@kvist/contract/roles';
import { difference, intersection } from 'es-toolkit';
import type { Knex } from 'knex';

import { listTaggableChildIds } from '../../access/media';
import type { RequestContext } from '../../context';
import { queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';

interface PhotoTag {
  mediaId: string;
  childId: string;
}

/** A tag also applies to the other rotations of the photo, which other records can hold. */
export async function insertPhotoTags(db: Knex, tags: PhotoTag[]): Promise<void> {
  if (tags.length === 0) return;
  await queryRows(
    db,
    `insert into photo_tags (media_id, child_id)
     select rotation.id, tag.child_id
     from unnest(:mediaIds::uuid[], :childIds::uuid[]) tag (media_id, child_id)
     join media photo on photo.id = tag.media_id
     cross join lateral (
       select id from media where id = coalesce(photo.original_id, photo.id)
       union all select id from media where original_id = coalesce(photo.original_id, photo.id)
     ) rotation
     on conflict do nothing`,
    { mediaIds: tags.map(tag => tag.mediaId), childIds: tags.map(tag => tag.childId) }
  );
}

/** Replaces the tags of the principal's present children. Tags that they cannot see are kept. */
export async function replacePhotoTags(
  transaction: RequestContext,
  { photoTags = {}, basePhotoTags = {} }: AttachmentDetails
): Promise<void> {
  const { db, principal } = transaction;
  const mediaIds = Object.keys(photoTags);
  if (mediaIds.length === 0) return;

  const taggableIds = await listTaggableChildIds(transaction);
  const [unknownId] = difference(Object.values(photoTags).flat(), taggableIds);
  if (unknownId) throw new NotFoundError('childId', unknownId);
  if (!isStaffRole(principal.role)) return;

  const replacedTags = mediaIds.flatMap(mediaId =>
    intersection(basePhotoTags[mediaId] ?? principal.childIds, principal.childIds).map(childId => [
      mediaId,
      childId,
    ])
  );
  await queryRows(
    db,
    `delete from photo_tags
     where (media_id, child_id) in (select * from unnest(:mediaIds::uuid[], :childIds::uuid[]))`,
    {
      mediaIds: replacedTags.map(([mediaId]) => mediaId),
      childIds: replacedTags.map(([, childId]) => childId),
    }
  );
  await insertPhotoTags(
    db,
    mediaIds.flatMap(mediaId => photoTags[mediaId].map(childId => ({ mediaId, childId })))
  );
}

/** Gives the media `copyId` the tags, pending reviews and publication history of `sourceId`. */
export async function copyPhotoRestrictions(
  db: Knex,
  sourceId: string,
  copyId: string
): Promise<void> {
  await queryRows(
    db,
    `with copied_tags as (
       insert into photo_tags (media_id, child_id)
       select :copyId, child_id from photo_tags where media_id = :sourceId
     ), copied_origin as (
       update media set (origin_group_id, original_id) = (
         select origin_group_id, coalesce(original_id, id) from media where id = :sourceId)
       where id = :copyId
     ), copied_reviews as (
       insert into photo_reviews (media_id, child_id, group_id)
       select :copyId, child_id, group_id from photo_reviews where media_id = :sourceId
     )
     insert into photo_publications (media_id, group_id, published_at, renewed_at)
     select :copyId, group_id, published_at, renewed_at
     from photo_publications where media_id = :sourceId`,
    { sourceId, copyId }
  );
}
