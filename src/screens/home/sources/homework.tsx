import type { HomeSource } from '../homeSource';

export const homeworkHomeSource: HomeSource = {};
