import type { SubmissionEvent } from '@kvist/contract/submissions';

import type { RequestContext } from '../../context';
import { recordAuditEvent } from '../audit/events';

const AUDIT_ACTIONS: Record<SubmissionEvent['type'], string> = {
  submitted: 'submission.submit',
  returned: 'submission.return',
  assessed: 'submission.approve',
};

/** Records a state change, and makes the submission unread for the student and their guardians. */
export async function recordSubmissionEvent(
  transaction: RequestContext,
  submissionId: string,
  type: SubmissionEvent['type'],
  comment: string = ''
): Promise<void> {
  const { db, clock } = transaction;
  await db('submissionEvents').insert({
    submissionId,
    type,
    comment,
    createdAt: clock.getCurrentTime(),
  });
  await db('readReceipts').where({ recordId: submissionId }).delete();
  await recordAuditEvent(transaction, AUDIT_ACTIONS[type], submissionId);
}
