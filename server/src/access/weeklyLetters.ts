import { STAFF_ROLES } from '@kvist/contract/roles';

import { createGroupMaterialAccess } from './groupMaterial';
import type { PermissionTable } from './permissions';
import type { RecordAccess } from './recordAccess';

export const WEEKLY_LETTER_PERMISSIONS = {
  read: [...STAFF_ROLES, 'parent', 'student'],
  write: STAFF_ROLES,
  markRead: ['parent', 'student'],
  listReadReceipts: STAFF_ROLES,
} satisfies PermissionTable;

/** A letter is current through the Sunday of its week. */
export const WEEK_END_DATE_SQL = 'weekly_letters.week_start_date + 6';

export const weeklyLetterAccess = createGroupMaterialAccess({
  type: 'weeklyLetter',
  table: 'weekly_letters',
  publishedAt: 'weekly_letters.published_at',
  currentUntil: WEEK_END_DATE_SQL,
});

export const WEEKLY_LETTER_ACCESSES: RecordAccess[] = [weeklyLetterAccess];
