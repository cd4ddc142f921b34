import type { ScreenDefinitions } from '../screenDefinition';

export const SHARE_SCREENS = {} satisfies Partial<ScreenDefinitions>;
