import type { RecordAccess } from './recordAccess';

export const LEARNING_LOG_ACCESSES: RecordAccess[] = [];
