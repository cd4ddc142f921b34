import type { HomeSource } from '../homeSource';

export const developmentTalkHomeSource: HomeSource = {};
