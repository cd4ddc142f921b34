import type { ScreenDefinitions } from '../screenDefinition';

export const DEVELOPMENT_TALK_SCREENS = {} satisfies Partial<ScreenDefinitions>;
