import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanList } from './PlanList';
import { WeekView } from './WeekView';
import { ViewChips } from '../../components/groupMaterial/ViewChips';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ChildSwitcher } from '../../components/scope/ChildSwitcher';
import { CreateButton } from '../../components/ui/CreateButton';
import { IconButton } from '../../components/ui/IconButton';
import { useIsTablet } from '../../hooks/layout';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

const STAFF_VIEWS = ['plans', 'week', 'deleted'] as const;

export function PlanListPane({ selectedId }: { selectedId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { group } = useScope();
  const isTablet = useIsTablet();
  const openScreen = useOpenScreen();
  const [view, setView] = useState<(typeof STAFF_VIEWS)[number]>('plans');
  const openEditor = (): void => openScreen('PlanEditor');

  return (
    <>
      <ScreenHeader title={t('plans.title')}>
        {group && (
          <IconButton
            icon={FileText}
            variant="surface"
            label={t('termReport.title')}
            onPress={() => openScreen('TermReport', { groupId: group.id, groupName: group.name })}
          />
        )}
      </ScreenHeader>
      <ChildSwitcher />
      {group && (
        <ViewChips
          options={STAFF_VIEWS.map(value => ({ value, label: t(`plans.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {group && view === 'week' ? (
        <WeekView groupId={group.id} />
      ) : (
        <PlanList
          showsDeleted={view === 'deleted'}
          selectedId={selectedId}
          onCreate={group && openEditor}
        />
      )}
      {group && !isTablet && view === 'plans' && (
        <CreateButton label={t('plans.new')} onPress={openEditor} />
      )}
    </>
  );
}
