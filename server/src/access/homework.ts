import type { RecordAccess } from './recordAccess';

export const HOMEWORK_ACCESSES: RecordAccess[] = [];
