import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { UnsentDrafts } from './UnsentDrafts';
import type { EditorParams } from '../../types/screenParams/common';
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
  const { recordId }: EditorParams = useRoute().params ?? {};
  return (
    <>
      <ScreenHeader title={title} />
      <ScrollContent>
        <QueryFallback query={query} />
        {(query.error || query.isPaused) && (
          <UnsentDrafts filter={draft => draft.id === recordId} />
        )}
      </ScrollContent>
    </>
  );
}
