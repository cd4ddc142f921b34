import {
  goalBatchCreateSchema,
  goalPageSchema,
  type Goal,
  type GoalArea,
  type LinkedGoal,
} from '@kvist/contract/goals';
import { uniqBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery, type ApiMutation, type RecordQueryResult } from './api';
import { useIsPreloadDue } from './preload';
import { usePendingRecords, type PendingRecord } from './syncQueue';

export const GOALS_PATH = '/goals';
const GOALS_QUERY = {
  path: GOALS_PATH,
  schema: goalPageSchema.transform(page => page.items),
  staleTime: 10 * 60_000,
};

function listQueuedGoals({ draft, nextItem }: PendingRecord<unknown>): Goal[] {
  const { area, goals } = goalBatchCreateSchema.parse(nextItem.body);
  return goals.map(goal => ({
    ...goal,
    area,
    areaEn: null,
    labelEn: null,
    section: '',
    isSummary: false,
    isLocal: true,
    canDelete: false,
    lastUsedAt: draft.updatedAt,
  }));
}

/** The school's goals, with those that are still in the sync queue. */
export function useGoalsQuery(): RecordQueryResult<Goal[]> {
  const query = useApiQuery(GOALS_QUERY);
  const queuedGoals = usePendingRecords('goals').flatMap(listQueuedGoals);
  return { ...query, data: query.data && uniqBy([...query.data, ...queuedGoals], goal => goal.id) };
}

/** Caches the goals for the offline picker, once the requests that Home needs are out of the way. */
export function useGoalPreload(isEnabled: boolean): void {
  const isDue = useIsPreloadDue();
  useApiQuery({ ...GOALS_QUERY, enabled: isEnabled && isDue });
}

export function useDeleteGoalMutation(): ApiMutation<string> {
  return useApiMutation({
    buildRequest: id => ({ method: 'delete', path: `${GOALS_PATH}/${id}` }),
    invalidatedPaths: [GOALS_PATH],
  });
}

export interface GoalText {
  getAreaName(area: GoalArea): string;
  getGoalLabel(goal: LinkedGoal): string;
}

/** A goal without an English text is shown in Swedish. */
export function useGoalText(): GoalText {
  const isEnglish = useTranslation().i18n.language === 'en';
  return {
    getAreaName: ({ area, areaEn }) => (isEnglish && areaEn) || area,
    getGoalLabel: ({ label, labelEn }) => (isEnglish && labelEn) || label,
  };
}
