import { blogPostAccess } from './blog';
import type { RecordAccess } from './recordAccess';
import { unassignedMediaAccess } from './unassignedMedia';

/** Every type of record that can have attachments or comments. */
const RECORD_ACCESSES: RecordAccess[] = [blogPostAccess, unassignedMediaAccess];

export function getRecordAccess(type: string): RecordAccess {
  const access = RECORD_ACCESSES.find(candidate => candidate.type === type);
  if (!access) throw new Error(`Record type (${type}) is missing from RECORD_ACCESSES`);
  return access;
}
