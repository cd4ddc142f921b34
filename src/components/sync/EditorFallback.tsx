import type { ReactElement } from 'react';

import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollContent } from '../layout/ScrollContent';
import { QueryFallback, type QueryStatus } from '../ui/QueryFallback';

/** Shown instead of an editor until the record that it edits has loaded. */
export function EditorFallback({
  title,
  query,
}: {
  title: string;
  query: QueryStatus;
}): ReactElement {
  return (
    <>
      <ScreenHeader title={title} />
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </>
  );
}
