import type { AttachmentDetails } from '@kvist/contract/media';
import { isStaffRole } from '@kvist/contract/roles';
import { difference, intersection } from 'es-toolkit';
import type { Knex } from 'knex';

import { listTaggableChildIds } from '../../access/media';
import type { RequestContext } from '../../context';
import { buildSql, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';

interface PhotoTag {
  mediaId: string;
  childId: string;
}

/** Matches each `publication` whose photo nobody has tagged in an editor. */
export const UNTAGGED_PUBLICATION_FILTER = `not exists (
  select from photo_tags where media_id = publication.media_id and not is_from_review)`;

/** Selects `tags` for every rotation of their photos, since other records can hold those. */
function buildRotationTagsQuery(db: Knex, tags: PhotoTag[]): Knex.Raw {
  return buildSql(
    db,
    `select rotation.id as media_id, tag.child_id
     from unnest(:mediaIds::uuid[], :childIds::uuid[]) tag (media_id, child_id)
     join media photo on photo.id = tag.media_id
     cross join lateral (
       select id from media where id = coalesce(photo.original_id, photo.id)
       union all select id from media where original_id = coalesce(photo.original_id, photo.id)
     ) rotation`,
    { mediaIds: tags.map(tag => tag.mediaId), childIds: tags.map(tag => tag.childId) }
  );
}

export async function insertPhotoTags(
  db: Knex,
  tags: PhotoTag[],
  { isFromReview }: { isFromReview: boolean }
): Promise<void> {
  if (tags.length === 0) return;
  await queryRows(
    db,
    `insert into photo_tags (media_id, child_id, is_from_review)
     select media_id, child_id, :isFromReview from (:tags) tag on conflict do nothing`,
    { tags: buildRotationTagsQuery(db, tags), isFromReview }
  );
}

async function deletePhotoTags(db: Knex, tags: PhotoTag[]): Promise<void> {
  if (tags.length === 0) return;
  await queryRows(db, 'delete from photo_tags where (media_id, child_id) in (:tags)', {
    tags: buildRotationTagsQuery(db, tags),
  });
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

  const replacedTags = mediaIds.flatMap(mediaId => {
    const seenChildIds = basePhotoTags[mediaId] ?? principal.childIds;
    return intersection(seenChildIds, principal.childIds).map(childId => ({ mediaId, childId }));
  });
  const tags = mediaIds.flatMap(mediaId =>
    photoTags[mediaId].map(childId => ({ mediaId, childId }))
  );
  await deletePhotoTags(db, replacedTags);
  await insertPhotoTags(db, tags, { isFromReview: false });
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
       insert into photo_tags (media_id, child_id, is_from_review)
       select :copyId, child_id, is_from_review from photo_tags where media_id = :sourceId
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
