import type { ReactElement } from 'react';

import { DetailHeader } from './DetailHeader';
import { ScrollContent } from './ScrollContent';
import { QueryFallback, type QueryStatus } from '../ui/QueryFallback';

/** Fills a detail pane until its record has loaded. */
export function DetailFallback({
  title,
  query,
}: {
  title: string;
  query: QueryStatus;
}): ReactElement {
  return (
    <>
      <DetailHeader title={title} />
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </>
  );
}
