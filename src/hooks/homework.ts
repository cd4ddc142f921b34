import {
  homeworkPageSchema,
  homeworkSchema,
  type Homework,
  type HomeworkQuery,
} from '@kvist/contract/homework';

import {
  useApiListQuery,
  useListedRecordQuery,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { useFeedQuery } from './feed';
import { useScope } from './scope';

export const HOMEWORK_PATH = '/homework';

export function useHomeworkListQuery(view: HomeworkQuery['view']): ListQueryResult<Homework> {
  const { listParams } = useScope();
  return useApiListQuery({
    path: HOMEWORK_PATH,
    params: { ...listParams, view },
    schema: homeworkPageSchema,
  });
}

export function useHomeworkQuery(id: string, enabled: boolean = true): RecordQueryResult<Homework> {
  return useListedRecordQuery({
    collectionPath: HOMEWORK_PATH,
    id,
    schema: homeworkSchema,
    enabled,
    otherItems: useFeedQuery().data?.homework,
  });
}
