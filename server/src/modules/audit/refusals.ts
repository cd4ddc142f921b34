import { idSchema } from '@kvist/contract/common';

import { recordAuditEvent, type AuditContext } from './events';
import { HttpError, NotFoundError } from '../../http/errors';

// not_found is included because a record outside the caller's scope answers like a missing one.
const REFUSAL_CODES = ['forbidden', 'no_membership', 'account_exceeds_scope', 'not_found'];

const RECORD_TYPES_BY_COLLECTION: Partial<Record<string, string>> = {
  assessments: 'assessment',
  'blog-posts': 'blog',
  'development-talks': 'developmentTalk',
  'log-entries': 'log',
  media: 'media',
  messages: 'message',
  submissions: 'submission',
  threads: 'thread',
};

/** Records `error` if it denies a signed-in caller access. `routePath` selects the record type. */
export async function recordRefusal(
  context: AuditContext,
  error: unknown,
  routePath: string = '/'
): Promise<void> {
  const isRefusal = error instanceof HttpError && REFUSAL_CODES.includes(error.code);
  if (!context.session || !isRefusal) return;
  const recordType = RECORD_TYPES_BY_COLLECTION[routePath.split('/')[1]] ?? 'access';
  const targetId = error instanceof NotFoundError ? idSchema.safeParse(error.value).data : null;
  await recordAuditEvent(context, `${recordType}.refuse`, targetId ?? null);
}
