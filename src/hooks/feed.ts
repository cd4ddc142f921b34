import { feedSchema, type Feed } from '@kvist/contract/feed';

import { useApiQuery, type RecordQueryResult } from './api';
import { useScope } from './scope';

export function useFeedQuery(): RecordQueryResult<Feed> {
  const { role, listParams } = useScope();
  const enabled = role !== 'admin' && role !== 'child';
  return useApiQuery({ path: '/feed', params: listParams, schema: feedSchema, enabled });
}
