import type { PlanReflection } from '@kvist/contract/planReflections';
import type { Plan } from '@kvist/contract/plans';

import type { EditorParams, ListParams, RecordListParams } from './common';

/** What the draft that follows an evaluated plan starts from. */
export interface PreviousPlan extends Pick<Plan, 'groupId' | 'endDate'> {
  evaluation: string;
}

/** What "Document" on an activity fills in. */
export interface ActivityValues {
  title: string;
  planId: string;
  goalIds: string[];
}

export type PlanScreenParams = {
  Planning: ListParams;
  PlanEditor: EditorParams & { copyFromId?: string; previousPlan?: PreviousPlan };
  PlanActivityEditor: EditorParams & { planId: string; groupId: string; date?: string };
  PlanReflectionEditor: EditorParams & Pick<PlanReflection, 'planId' | 'kind'>;
  PlanDocumentation: RecordListParams & { planId: string; planTitle: string };
  TermReport: { groupId: string; groupName: string };
};
