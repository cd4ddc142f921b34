import type { BlogPostForm } from '@kvist/contract/blog';
import { hasContent, isAttachmentForChild } from '@kvist/contract/documentation';
import { toSchoolDate } from '@kvist/contract/time';
import { difference, intersection, partition } from 'es-toolkit';

import type { RequestContext } from '../../context';
import { listRecordGoalIds } from '../goals/recordGoals';
import {
  deleteCopies,
  insertCopies,
  lockCopies,
  updateCopies,
  type CopySource,
} from '../learningLog/copies';
import { listTaggedAttachments } from '../learningLog/copyAttachments';

interface PostSource extends CopySource {
  /** The children whose logs should have the post. */
  ownerUserIds: string[];
}

/** Returns undefined for a draft, which has no copies. */
export async function loadPostSource(
  { db, principal }: RequestContext,
  id: string
): Promise<PostSource | undefined> {
  const post: BlogPostForm & { publishedAt: string | null } = await db('blogPosts')
    .where({ id })
    .first();
  const { title, body, publishedAt } = post;
  if (!publishedAt) return undefined;
  const attachments = await listTaggedAttachments(db, [id]);
  const childIds = post.copyToLogs ? intersection(post.childIds, principal.childIds) : [];
  return {
    batchId: id,
    content: {
      status: 'published',
      title,
      body,
      staffNote: '',
      planId: post.planId ?? null,
      occurredOn: toSchoolDate(publishedAt),
    },
    goalIds: await listRecordGoalIds(db, id),
    attachments,
    // A post that holds nothing but photos of other children would leave an empty copy.
    ownerUserIds: childIds.filter(childId => {
      const ownAttachments = attachments.filter(item => isAttachmentForChild(item, childId));
      return hasContent({ title, body, attachmentCount: ownAttachments.length });
    }),
  };
}

/**
 * Copies the saved post to the logs of newly selected children. With `applyToCopies`, it also
 * updates the existing copies and deletes those of children who are no longer selected.
 */
export async function syncLogCopies(
  transaction: RequestContext,
  id: string,
  { before, applyToCopies }: { before?: PostSource; applyToCopies?: boolean } = {}
): Promise<void> {
  const after = await loadPostSource(transaction, id);
  if (!after) return;
  if (before && applyToCopies) {
    const deselectedIds = difference(before.ownerUserIds, after.ownerUserIds);
    const [removedCopies, keptCopies] = partition(await lockCopies(transaction, id), copy =>
      deselectedIds.includes(copy.ownerUserId)
    );
    await deleteCopies(transaction, removedCopies);
    await updateCopies(transaction, keptCopies, { before, after });
  }
  const selectedIds = difference(after.ownerUserIds, before?.ownerUserIds ?? []);
  if (selectedIds.length > 0) await insertCopies(transaction, after, selectedIds);
}
