import type { RecordListParams } from './common';

export type SearchScreenParams = {
  Search: RecordListParams | undefined;
};
