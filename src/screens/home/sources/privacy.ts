import type { HomeSource } from '../homeSource';

export const privacyHomeSource: HomeSource = {};
