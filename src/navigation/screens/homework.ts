import type { ScreenDefinitions } from '../screenDefinition';

export const HOMEWORK_SCREENS = {} satisfies Partial<ScreenDefinitions>;
