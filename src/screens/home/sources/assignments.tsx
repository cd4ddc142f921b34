import type { HomeSource } from '../homeSource';

export const assignmentHomeSource: HomeSource = {};
