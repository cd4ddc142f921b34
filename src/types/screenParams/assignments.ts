import type { ListParams } from './common';

export type AssignmentScreenParams = {
  Assignments: ListParams;
};
