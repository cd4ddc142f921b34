import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { QueryFallback } from '../../components/ui/QueryFallback';
import type { ListQueryResult } from '../../hooks/api';

/** Ends a list inside the plan's scroll view with its loading state or its next page. */
export function ListFooter({ query }: { query: ListQueryResult<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.data) return <QueryFallback query={query} />;
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label={t('common.showMore')}
      isLoading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
