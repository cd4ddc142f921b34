import type { Page, PageQuery } from '@kvist/contract/common';
import type { Media } from '@kvist/contract/media';
import { isStaffRole } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import { signMedia, type UnsignedMedia } from './signedUrls';
import { buildPhotoFilter } from '../../access/media';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, queryRows } from '../../db/query';

const STAFF_MEDIA_COLUMNS = `,
  array(select child_id from photo_tags
    where media_id = media.id and child_id = any(:childIds)) as "taggedChildIds",
  (select case
      when bool_or(child.photo_permission is distinct from 'ownLog') then 'staffOnly'
      when count(*) > 1 then 'siblingsOnly'
      when exists (select from photo_reviews where media_id = media.id) then 'pendingReview'
      when count(*) = 1 then 'ownFamily'
    end
   from photo_tags left join users child on child.id = photo_tags.child_id
   where photo_tags.media_id = media.id and child.photo_permission is distinct from 'group'
  ) as restriction`;

/** The columns of `UnsignedMedia`, quoted in camelCase because they become JSON keys. */
function buildMediaColumns({ db, principal }: RequestContext): Knex.Raw {
  return buildSql(
    db,
    `media.id, media.kind, media.mime, media.bytes, media.file_name as "fileName",
     media.width, media.height ${isStaffRole(principal.role) ? STAFF_MEDIA_COLUMNS : ''}`,
    { childIds: principal.childIds }
  );
}

/**
 * Builds a JSON column with the attachments of the record in `recordIdColumn` that the principal
 * may see, in order. Exports pass the `photoFilter` of the family that will read them.
 */
export function buildAttachmentsColumn(
  context: RequestContext,
  recordIdColumn: string,
  photoFilter: Knex.Raw = buildPhotoFilter(context)
): Knex.Raw {
  return buildSql(
    context.db,
    `(select coalesce(json_strip_nulls(json_agg(attachment)), '[]') from (
        select :mediaColumns, attachments.caption
        from attachments join media on media.id = attachments.media_id
        where attachments.record_id = ${recordIdColumn} and :photoFilter
        order by attachments.position) attachment)`,
    { mediaColumns: buildMediaColumns(context), photoFilter }
  );
}

/** Lists the rows of `media` that match `filter`, newest first. The caller checks access. */
export async function listMedia(
  context: RequestContext,
  filter: Knex.Raw,
  { limit, cursor }: PageQuery
): Promise<Page<Media>> {
  const { db } = context;
  const rows = await queryRows<{ id: string; createdAt: string; item: UnsignedMedia }>(
    db,
    `select media.id, media.created_at,
       (select json_strip_nulls(to_json(item)) from (select :mediaColumns) item) as item
     from media where :filter and :keysetFilter
     order by media.created_at desc, media.id desc limit :rowLimit`,
    {
      filter,
      mediaColumns: buildMediaColumns(context),
      keysetFilter: buildKeysetFilter(db, {
        columns: 'media.created_at, media.id',
        order: 'desc',
        cursor,
      }),
      rowLimit: limit + 1,
    }
  );
  const page = toPage(rows, limit, row => row.createdAt);
  return { ...page, items: page.items.map(row => signMedia(context, row.item)) };
}
