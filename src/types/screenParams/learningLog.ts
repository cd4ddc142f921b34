import type { ListParams } from './common';

export type LearningLogScreenParams = {
  LearningLog: ListParams;
};
