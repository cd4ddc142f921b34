import type { RecordAccess } from './recordAccess';

export const ASSIGNMENT_ACCESSES: RecordAccess[] = [];
