import type { HomeSource } from '../homeSource';

export const attendanceHomeSource: HomeSource = {};
