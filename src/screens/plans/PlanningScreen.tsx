import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanDetail } from './PlanDetail';
import { PlanListPane } from './PlanListPane';
import { SplitView } from '../../components/layout/SplitView';
import type { ScreenProps } from '../../types/navigation';

export function PlanningScreen({ route }: ScreenProps<'Planning'>): ReactElement {
  const { t } = useTranslation();
  const selectedId = route.params?.selectedId;
  return (
    <SplitView
      detail={selectedId && <PlanDetail key={selectedId} planId={selectedId} />}
      placeholder={{
        icon: ClipboardList,
        title: t('plans.select'),
        message: t('plans.selectMessage'),
      }}
    >
      <PlanListPane selectedId={selectedId} />
    </SplitView>
  );
}
