import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CoverageOverview } from './CoverageOverview';
import { LogOwnerList } from './LogOwnerList';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { CreateButton } from '../../components/ui/CreateButton';
import { EmptyState } from '../../components/ui/EmptyState';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useIsTablet } from '../../hooks/layout';
import { useOpenScreen } from '../../hooks/navigation';
import { useUserRuntime } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';

export function StaffListPane({ selectedId }: { selectedId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { group, school } = useScope();
  const { cache } = useUserRuntime();
  const isTablet = useIsTablet();
  const openScreen = useOpenScreen();
  const [view, setView] = useState<'owners' | 'coverage'>('owners');
  const header = <ScreenHeader title={t('learningLog.title')} subtitle={group?.name} />;

  if (!group?.children?.length) {
    return (
      <>
        {header}
        <EmptyState icon={Users} title={t(group ? 'people.noChildren' : 'people.noGroups')} />
      </>
    );
  }
  return (
    <>
      {header}
      <View className="px-4 pb-3">
        <SegmentedControl
          value={view}
          onChange={setView}
          options={[
            { value: 'owners', label: t(`learningLog.owners.${school.kind}`) },
            { value: 'coverage', label: t('coverage.tab') },
          ]}
        />
      </View>
      <ScrollContent onRefresh={cache.invalidatePaths}>
        <View className="gap-3 pb-16">
          {view === 'owners' ? (
            <LogOwnerList owners={group.children} selectedId={selectedId} />
          ) : (
            <CoverageOverview groupId={group.id} onShowOwners={() => setView('owners')} />
          )}
        </View>
      </ScrollContent>
      {!isTablet && (
        <CreateButton
          label={t('learningLog.newEntry')}
          onPress={() => openScreen('LogEntryEditor')}
        />
      )}
    </>
  );
}
