import type { Feed } from '@kvist/contract/feed';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';

import { HOME_SOURCES, useHomeContext } from './homeSources';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useUnsentCount } from '../../hooks/syncQueue';

/** What needs the user's action. */
export function HomeActions({ feed }: { feed: Feed | undefined }): ReactElement | null {
  const context = useHomeContext();
  const { t, openLink } = context;
  const unsentCount = useUnsentCount();
  const actions = feed
    ? HOME_SOURCES.flatMap(source => source.listActions?.(context, feed) ?? [])
    : [];
  if (unsentCount > 0) {
    actions.push({
      title: t('drafts.unsentCount', { count: unsentCount }),
      subtitle: t('drafts.onThisDevice'),
      icon: FilePen,
      tone: 'accent',
      route: { name: 'Drafts' },
    });
  }
  if (actions.length === 0) return null;

  return (
    <Section title={t('home.actions')}>
      <RowGroup>
        {actions.map(({ title, subtitle, icon, tone, route }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => openLink(route.name, route.params)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
