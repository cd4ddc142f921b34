import type { ScreenDefinitions } from '../screenDefinition';

export const DOCUMENT_SCREENS = {} satisfies Partial<ScreenDefinitions>;
