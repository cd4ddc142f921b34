import type { HomeSource } from '../homeSource';

export const weeklyLetterHomeSource: HomeSource = {};
