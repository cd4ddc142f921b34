import type { HomeSource } from '../homeSource';

export const searchHomeSource: HomeSource = {};
