import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { useGroupsQuery } from '../../hooks/people';

export function AdminGroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGroupsQuery();
  return (
    <View className="w-full max-w-[820px] flex-1 self-center">
      <ScreenHeader title={t('people.groups')} />
      <QueryList
        query={query}
        items={query.data}
        emptyState={{ icon: Users, title: t('people.noGroups') }}
        renderItem={group => (
          <Card>
            <ListRow
              title={group.name}
              subtitle={group.department ?? undefined}
              leading={<IconTile icon={Users} tone="secondary" />}
            />
          </Card>
        )}
      />
    </View>
  );
}
