import {
  weeklyLetterPageSchema,
  weeklyLetterSchema,
  weeklyLetterTemplatePageSchema,
  type WeeklyLetter,
  type WeeklyLetterQuery,
  type WeeklyLetterTemplate,
  type WeeklyLetterTemplateQuery,
} from '@kvist/contract/weeklyLetters';

import {
  useApiListQuery,
  useListedRecordQuery,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { useFeedQuery } from './feed';
import { useScope } from './scope';

export const WEEKLY_LETTERS_PATH = '/weekly-letters';

export function useWeeklyLettersQuery(
  status: WeeklyLetterQuery['status']
): ListQueryResult<WeeklyLetter> {
  const { listParams } = useScope();
  return useApiListQuery({
    path: WEEKLY_LETTERS_PATH,
    params: { ...listParams, status },
    schema: weeklyLetterPageSchema,
  });
}

export function useWeeklyLetterQuery(
  id: string,
  enabled: boolean = true
): RecordQueryResult<WeeklyLetter> {
  return useListedRecordQuery({
    collectionPath: WEEKLY_LETTERS_PATH,
    id,
    schema: weeklyLetterSchema,
    enabled,
    otherItems: useFeedQuery().data?.weeklyLetters,
  });
}

export function useWeeklyLetterTemplatesQuery(
  params: WeeklyLetterTemplateQuery
): ListQueryResult<WeeklyLetterTemplate> {
  return useApiListQuery({
    path: '/weekly-letter-templates',
    params,
    schema: weeklyLetterTemplatePageSchema,
  });
}
