import type { ScreenDefinitions } from '../screenDefinition';

export const SEARCH_SCREENS = {} satisfies Partial<ScreenDefinitions>;
