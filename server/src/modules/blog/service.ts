import type { BlogPost, BlogPostCreate, BlogPostForm, BlogPostUpdate } from '@kvist/contract/blog';
import type { PublicationStatus } from '@kvist/contract/common';
import { hasContent } from '@kvist/contract/documentation';
import { difference } from 'es-toolkit';
import type { Knex } from 'knex';

import { loadPostSource, syncLogCopies } from './logCopies';
import { blogPostNotification } from './notifications';
import { getBlogPost, listDepartmentGroupIds } from './queries';
import { blogPostAccess } from '../../access/blog';
import { lockEditableRecord } from '../../access/recordAccess';
import { requireChildAccess, requireGroupAccess } from '../../access/scope';
import type { RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { ConflictError, NotFoundError, ValidationError } from '../../http/errors';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { saveRecordGoals } from '../goals/recordGoals';
import { saveAttachments } from '../media/attachments';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { resolvePlanId } from '../plans/links';
import { claimRecordId, claimRecordVersion } from '../records/idempotency';
import { requireUnchangedGroup } from '../records/publishedGroup';

interface BlogPostRow extends BlogPostForm {
  id: string;
  status: PublicationStatus;
  audienceGroupIds: string[];
  planId: string | null;
  version: number;
  publishedAt: string | null;
  deletedAt: string | null;
}

async function resolveAudienceGroupIds(
  { db, principal }: RequestContext,
  { groupId, audience }: Pick<BlogPostForm, 'groupId' | 'audience'>
): Promise<string[]> {
  requireGroupAccess(principal, groupId);
  return audience === 'department' ? listDepartmentGroupIds(db, groupId) : [groupId];
}

/** Reads the saved post back. An empty one throws, which rolls the transaction back. */
async function getNonEmptyBlogPost(transaction: RequestContext, id: string): Promise<BlogPost> {
  const post = await getBlogPost(transaction, id, blogPostAccess.buildEditFilter(transaction));
  if (!hasContent({ ...post, attachmentCount: post.media.length })) {
    throw new ValidationError({ body: 'Expected a title, text or media' }, 'empty_content');
  }
  return post;
}

async function insertBlogPost(transaction: RequestContext, input: BlogPostCreate): Promise<void> {
  const { db, clock, principal } = transaction;
  const { id, groupId, audience, status, title, body, childIds, copyToLogs } = input;
  const audienceGroupIds = await resolveAudienceGroupIds(transaction, input);
  for (const childId of childIds) requireChildAccess(principal, childId);

  const createdAt = clock.getCurrentTime();
  const isPublished = status === 'published';
  await db('blogPosts').insert({
    id,
    schoolId: principal.schoolId,
    groupId,
    authorId: principal.userId,
    audience,
    audienceGroupIds,
    status,
    title,
    body,
    childIds,
    copyToLogs,
    planId: await resolvePlanId(transaction, input.planId),
    createdAt,
    publishedAt: isPublished ? createdAt : null,
  });
  await saveAttachments(transaction, id, {
    ...input,
    audienceGroupIds: isPublished ? audienceGroupIds : [],
  });
  if (input.goalIds.length > 0) await saveRecordGoals(transaction, [id], input.goalIds);
  if (copyToLogs) await syncLogCopies(transaction, id);
  if (isPublished) await enqueueNotification(transaction, blogPostNotification, id);
  await recordAuditEvent(transaction, 'blog.create', id);
}

export function createBlogPost(
  context: RequestContext,
  input: BlogPostCreate
): Promise<CreateResult<BlogPost>> {
  return runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, blogPostAccess.type, input.id);
    if (isNew) await insertBlogPost(transaction, input);
    return { record: await getNonEmptyBlogPost(transaction, input.id), isNew };
  });
}

/** Guardians wrote their comments for the audience that the post had then. */
async function requireNoGuardianComments(db: Knex, postId: string): Promise<void> {
  if (await db('comments').where({ parentId: postId, isAuthorStaff: false }).first('id')) {
    throw new ConflictError(
      'audience_fixed',
      `id (${postId}) has comments, so audience cannot widen`
    );
  }
}

async function applyBlogPostUpdate(
  transaction: RequestContext,
  row: BlogPostRow,
  update: BlogPostUpdate
): Promise<void> {
  const { db, clock, principal } = transaction;
  const { groupId = row.groupId, audience = row.audience, status = row.status } = update;
  const wasPublished = row.status === 'published';
  const isPublished = status === 'published';
  if (wasPublished && !isPublished) {
    throw new ConflictError('already_published', `id (${row.id}) cannot return to status draft`);
  }
  if (wasPublished) requireUnchangedGroup(row, update);
  if (row.audience === 'group' && audience === 'department')
    await requireNoGuardianComments(db, row.id);
  for (const childId of difference(update.childIds ?? [], row.childIds)) {
    requireChildAccess(principal, childId);
  }
  const isAudienceFixed = wasPublished && audience === row.audience;
  const audienceGroupIds = isAudienceFixed
    ? row.audienceGroupIds
    : await resolveAudienceGroupIds(transaction, { groupId, audience });

  const before = await loadPostSource(transaction, row.id);
  const now = clock.getCurrentTime();
  await db('blogPosts')
    .where({ id: row.id })
    .update({
      groupId,
      audience,
      audienceGroupIds,
      status,
      title: update.title,
      body: update.body,
      childIds: update.childIds,
      copyToLogs: update.copyToLogs,
      planId: await resolvePlanId(transaction, update.planId, row.planId),
      version: row.version + 1,
      publishedAt: row.publishedAt ?? (isPublished ? now : null),
      editedAt: wasPublished ? now : null,
    });
  await saveAttachments(transaction, row.id, {
    ...update,
    audienceGroupIds: isPublished ? audienceGroupIds : [],
  });
  await saveRecordGoals(transaction, [row.id], update.goalIds);
  await syncLogCopies(transaction, row.id, { before, applyToCopies: update.applyToCopies });
  if (isPublished && !wasPublished) {
    await enqueueNotification(transaction, blogPostNotification, row.id);
  }
  await recordAuditEvent(transaction, 'blog.update', row.id);
}

export function updateBlogPost(
  context: RequestContext,
  id: string,
  update: BlogPostUpdate
): Promise<BlogPost> {
  return runInTransaction(context, async transaction => {
    const row = await lockEditableRecord<BlogPostRow>(transaction, blogPostAccess, id);
    if (row.deletedAt) throw new NotFoundError('id', id);
    if (await claimRecordVersion(transaction, row, update)) {
      await applyBlogPostUpdate(transaction, row, update);
    }
    return getNonEmptyBlogPost(transaction, id);
  });
}
