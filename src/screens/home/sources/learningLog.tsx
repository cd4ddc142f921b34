import type { HomeSource } from '../homeSource';

export const learningLogHomeSource: HomeSource = {};
