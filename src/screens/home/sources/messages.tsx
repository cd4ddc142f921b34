import type { HomeSource } from '../homeSource';

export const messageHomeSource: HomeSource = {};
