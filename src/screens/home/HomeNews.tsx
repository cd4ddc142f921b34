import type { Feed } from '@kvist/contract/feed';
import { orderBy } from 'es-toolkit/array';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';

import { HOME_SOURCES, useHomeContext } from './homeSources';
import { EmptyState } from '../../components/ui/EmptyState';
import { Section } from '../../components/ui/Section';

export function HomeNews({ feed }: { feed: Feed }): ReactElement {
  const context = useHomeContext();
  const { t } = context;
  const items = HOME_SOURCES.flatMap(source => source.listNews?.(context, feed) ?? []);
  if (items.length === 0)
    return (
      <EmptyState
        icon={Sprout}
        tone="success"
        title={t('home.empty')}
        message={t('home.emptyMessage')}
      />
    );
  return (
    <Section title={t('home.news')}>
      {orderBy(items, ['sortAt'], ['desc']).map(item => item.element)}
    </Section>
  );
}
