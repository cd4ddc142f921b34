import type { SchoolOverview } from '@kvist/contract/admin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import School from 'lucide-react-native/icons/school';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useFormatters } from '../../hooks/format';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

export function SchoolOverviewCard({ overview }: { overview: SchoolOverview }): ReactElement {
  const { t } = useTranslation();
  const { school } = useScope();
  const { formatDayAndTime, formatList } = useFormatters();
  const openScreen = useOpenScreen();

  return (
    <View className="pb-3">
      <RowGroup>
        <ListRow
          title={t(`admin.childCount.${school.kind}`, { count: overview.childCount })}
          subtitle={formatList([
            t('admin.guardianCount', { count: overview.guardianCount }),
            t('admin.staffCount', { count: overview.staffCount }),
          ])}
          leading={<IconTile icon={School} />}
        />
        {overview.lastImportAt !== null && (
          <ListRow
            title={t('admin.lastImport')}
            subtitle={formatDayAndTime(overview.lastImportAt)}
            leading={<IconTile icon={RefreshCw} tone="success" />}
          />
        )}
        {overview.neverSignedInCount > 0 && (
          <ListRow
            title={t('admin.neverSignedInCount', { count: overview.neverSignedInCount })}
            leading={<IconTile icon={UserRoundX} tone="warning" />}
            onPress={() => openScreen('AdminPeople', { category: 'neverSignedIn' })}
          />
        )}
      </RowGroup>
    </View>
  );
}
