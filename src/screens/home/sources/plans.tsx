import type { HomeSource } from '../homeSource';

export const planHomeSource: HomeSource = {};
