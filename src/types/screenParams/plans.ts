import type { ListParams } from './common';

export type PlanScreenParams = {
  Planning: ListParams;
};
