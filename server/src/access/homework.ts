import { createGroupMaterialAccess } from './groupMaterial';
import type { PermissionTable } from './permissions';
import type { RecordAccess } from './recordAccess';

export const HOMEWORK_PERMISSIONS = {
  read: ['teacher', 'parent', 'student'],
  write: ['teacher'],
} satisfies PermissionTable;

export const homeworkAccess = createGroupMaterialAccess({
  type: 'homework',
  table: 'homework',
  publishedAt: 'homework.created_at',
  currentUntil: 'homework.due_date',
});

export const HOMEWORK_ACCESSES: RecordAccess[] = [homeworkAccess];
