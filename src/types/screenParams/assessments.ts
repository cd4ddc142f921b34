import type { ListParams } from './common';

export type AssessmentScreenParams = {
  Progress: ListParams;
  Students: ListParams;
};
