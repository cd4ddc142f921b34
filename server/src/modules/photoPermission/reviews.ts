import type { Page, PageQuery } from '@kvist/contract/common';
import type { Feed } from '@kvist/contract/feed';
import type { Media } from '@kvist/contract/media';
import type { PendingPhotoReview, PhotoReviewResult } from '@kvist/contract/photoPermission';
import { difference } from 'es-toolkit';

import { insertPhotoTags } from './photoTags';
import { buildPhotoReviewFilter, listTaggableChildIds } from '../../access/media';
import type { RequestContext } from '../../context';
import { buildSql, queryRows, runInTransaction } from '../../db/query';
import { NotFoundError, ValidationError } from '../../http/errors';
import { recordAuditEvent } from '../audit/events';
import { listMedia } from '../media/queries';

async function requireReviewAccess(context: RequestContext, childId: string): Promise<void> {
  const childIds = await listTaggableChildIds(context);
  if (!childIds.includes(childId)) throw new NotFoundError('childId', childId);
}

export async function getPhotoReviewFeed(
  context: RequestContext
): Promise<Pick<Feed, 'pendingPhotoReviews'>> {
  if (context.principal.role !== 'preschoolTeacher') return { pendingPhotoReviews: [] };
  const pendingPhotoReviews = await queryRows<PendingPhotoReview>(
    context.db,
    `select child.id as child_id, child.display_name as child_name,
       count(distinct media_id) as photo_count
     from photo_reviews join users child on child.id = photo_reviews.child_id
     where :reviewFilter group by child.id order by child.display_name`,
    { reviewFilter: buildPhotoReviewFilter(context) }
  );
  return { pendingPhotoReviews };
}

export async function listPhotosToReview(
  context: RequestContext,
  childId: string,
  pageQuery: PageQuery
): Promise<Page<Media>> {
  await requireReviewAccess(context, childId);
  const filter = buildSql(
    context.db,
    `media.id = any(array(
       select media_id from photo_reviews where child_id = :childId and :reviewFilter))`,
    { childId, reviewFilter: buildPhotoReviewFilter(context) }
  );
  return listMedia(context, filter, pageQuery);
}

/** Tags the child in `taggedMediaIds` and releases every reviewed photo from this child's review. */
export function completePhotoReview(
  context: RequestContext,
  childId: string,
  { reviewedMediaIds, taggedMediaIds }: PhotoReviewResult
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const { db } = transaction;
    await requireReviewAccess(transaction, childId);
    if (difference(taggedMediaIds, reviewedMediaIds).length > 0) {
      throw new ValidationError({ taggedMediaIds: 'Expected a subset of reviewedMediaIds' });
    }
    // Checked against publications, not reviews: a colleague may have finished the same review.
    const publications = await queryRows<{ mediaId: string }>(
      db,
      `select media_id from photo_publications, (select :childId::uuid as child_id) child
       where media_id = any(:reviewedMediaIds) and :reviewFilter`,
      { childId, reviewedMediaIds, reviewFilter: buildPhotoReviewFilter(transaction) }
    );
    const publishedIds = publications.map(({ mediaId }) => mediaId);
    const [unknownId] = difference(reviewedMediaIds, publishedIds);
    if (unknownId) throw new NotFoundError('mediaId', unknownId);

    await insertPhotoTags(
      db,
      taggedMediaIds.map(mediaId => ({ mediaId, childId })),
      { isFromReview: true }
    );
    await db('photoReviews').where({ childId }).whereIn('mediaId', reviewedMediaIds).delete();
    await recordAuditEvent(transaction, 'photoReview.complete', childId);
  });
}
