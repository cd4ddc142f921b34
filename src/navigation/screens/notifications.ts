import type { ScreenDefinitions } from '../screenDefinition';

export const NOTIFICATION_SCREENS = {} satisfies Partial<ScreenDefinitions>;
