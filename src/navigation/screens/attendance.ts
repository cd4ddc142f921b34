import type { ScreenDefinitions } from '../screenDefinition';

export const ATTENDANCE_SCREENS = {} satisfies Partial<ScreenDefinitions>;
