import type { RecordAccess } from './recordAccess';

export const MESSAGE_ACCESSES: RecordAccess[] = [];
