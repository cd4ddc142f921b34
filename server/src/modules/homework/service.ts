import type { Homework, HomeworkCreate, HomeworkUpdate } from '@kvist/contract/homework';

import { homeworkPublished } from './notifications';
import { getHomework } from './queries';
import { homeworkAccess } from '../../access/homework';
import { lockEditableRecord } from '../../access/recordAccess';
import { requireGroupAccess } from '../../access/scope';
import type { RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { saveAttachments } from '../media/attachments';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { claimRecordId, claimRecordVersion } from '../records/idempotency';
import { requireUnchangedGroup } from '../records/publishedGroup';

type HomeworkRow = Pick<Homework, 'id' | 'groupId' | 'version' | 'deletedAt'>;

async function insertHomework(transaction: RequestContext, input: HomeworkCreate): Promise<void> {
  const { db, clock, principal } = transaction;
  const { id, groupId, title, subject, body, dueDate } = input;
  requireGroupAccess(principal, groupId);
  await db('homework').insert({
    id,
    schoolId: principal.schoolId,
    groupId,
    authorId: principal.userId,
    title,
    subject,
    body,
    dueDate,
    createdAt: clock.getCurrentTime(),
  });
  await saveAttachments(transaction, id, { ...input, audienceGroupIds: [groupId] });
  await enqueueNotification(transaction, homeworkPublished, id);
  await recordAuditEvent(transaction, 'homework.create', id);
}

export function createHomework(
  context: RequestContext,
  input: HomeworkCreate
): Promise<CreateResult<Homework>> {
  return runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, homeworkAccess.type, input.id);
    if (isNew) await insertHomework(transaction, input);
    const editFilter = homeworkAccess.buildEditFilter(transaction);
    return { record: await getHomework(transaction, input.id, editFilter), isNew };
  });
}

async function applyHomeworkUpdate(
  transaction: RequestContext,
  row: HomeworkRow,
  update: HomeworkUpdate
): Promise<void> {
  const { db, clock } = transaction;
  const { title, subject, body, dueDate } = update;
  requireUnchangedGroup(row, update);
  const editedAt = clock.getCurrentTime();
  await db('homework')
    .where({ id: row.id })
    .update({ title, subject, body, dueDate, editedAt, version: row.version + 1 });
  await saveAttachments(transaction, row.id, { ...update, audienceGroupIds: [row.groupId] });
  await recordAuditEvent(transaction, 'homework.update', row.id);
}

export function updateHomework(
  context: RequestContext,
  id: string,
  update: HomeworkUpdate
): Promise<Homework> {
  return runInTransaction(context, async transaction => {
    const row = await lockEditableRecord<HomeworkRow>(transaction, homeworkAccess, id);
    if (row.deletedAt) throw new NotFoundError('id', id);
    if (await claimRecordVersion(transaction, row, update)) {
      await applyHomeworkUpdate(transaction, row, update);
    }
    return getHomework(transaction, id);
  });
}
