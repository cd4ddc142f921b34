import type { HomeSource } from '../homeSource';

export const assessmentHomeSource: HomeSource = {};
