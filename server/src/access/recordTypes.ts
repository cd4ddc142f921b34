import { ASSIGNMENT_ACCESSES } from './assignments';
import { blogPostAccess } from './blog';
import { HOMEWORK_ACCESSES } from './homework';
import { LEARNING_LOG_ACCESSES } from './learningLog';
import { MESSAGE_ACCESSES } from './messages';
import { PLAN_ACCESSES } from './plans';
import type { RecordAccess } from './recordAccess';
import { unassignedMediaAccess } from './unassignedMedia';
import { WEEKLY_LETTER_ACCESSES } from './weeklyLetters';

/** Every type of record that can have attachments or comments. */
const RECORD_ACCESSES: RecordAccess[] = [
  blogPostAccess,
  unassignedMediaAccess,
  ...MESSAGE_ACCESSES,
  ...ASSIGNMENT_ACCESSES,
  ...HOMEWORK_ACCESSES,
  ...WEEKLY_LETTER_ACCESSES,
  ...LEARNING_LOG_ACCESSES,
  ...PLAN_ACCESSES,
];

export function getRecordAccess(type: string): RecordAccess {
  const access = RECORD_ACCESSES.find(candidate => candidate.type === type);
  if (!access) throw new Error(`Record type (${type}) is missing from RECORD_ACCESSES`);
  return access;
}
