import type { RecordAccess } from './recordAccess';

export const PLAN_ACCESSES: RecordAccess[] = [];
