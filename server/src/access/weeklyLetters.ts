import type { RecordAccess } from './recordAccess';

export const WEEKLY_LETTER_ACCESSES: RecordAccess[] = [];
