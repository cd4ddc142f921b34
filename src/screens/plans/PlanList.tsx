import type { Plan, PlanForm } from '@kvist/contract/plans';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanRow } from './PlanRow';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import { AppText } from '../../components/ui/AppText';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { QueryList } from '../../components/ui/QueryList';
import { usePlansQuery } from '../../hooks/plans';
import { useScope } from '../../hooks/scope';
import { usePendingRecords } from '../../hooks/syncQueue';
import { getPlanPhase, sortPlansByPhase } from '../../utils/plans';

interface PlanListProps {
  showsDeleted: boolean;
  selectedId: string | undefined;
  /** Undefined for those who cannot create plans. */
  onCreate: (() => void) | undefined;
}

export function PlanList({ showsDeleted, selectedId, onCreate }: PlanListProps): ReactElement {
  const { t } = useTranslation();
  const { group } = useScope();
  const query = usePlansQuery(showsDeleted ? { status: 'deleted' } : {});
  const items = query.data && sortPlansByPhase(query.data);
  const pendingPlans = usePendingRecords<PlanForm>('plan');
  // A plan with a queued edit keeps its row, so that its activities stay reachable offline.
  const newPlans = pendingPlans.filter(
    ({ id, draft }) =>
      !showsDeleted && draft.values.groupId === group?.id && !items?.some(plan => plan.id === id)
  );

  function getEmptyState(): EmptyStateProps {
    if (showsDeleted) return { icon: ClipboardList, title: t('plans.noneDeleted') };
    return {
      icon: ClipboardList,
      title: t('plans.empty'),
      message: t(onCreate ? 'plans.emptyForStaff' : 'plans.emptyForReader'),
      action: onCreate && { label: t('plans.create'), icon: Plus, onPress: onCreate },
    };
  }

  function renderPlan(plan: Plan, index: number): ReactElement {
    const phase = getPlanPhase(plan);
    const previous = items?.[index - 1];
    const startsPhase = !previous || getPlanPhase(previous) !== phase;
    return (
      <>
        {startsPhase && !showsDeleted && (
          <AppText role="heading" variant="heading" className="pb-2.5 pt-1">
            {t(`plans.phases.${phase}`)}
          </AppText>
        )}
        <PlanRow
          plan={plan}
          isSelected={plan.id === selectedId}
          hasQueuedEdit={pendingPlans.some(({ id }) => id === plan.id)}
        />
      </>
    );
  }

  return (
    <QueryList
      query={query}
      items={items}
      renderItem={renderPlan}
      header={<PendingRecordList records={newPlans} />}
      emptyState={newPlans.length === 0 ? getEmptyState() : undefined}
    />
  );
}
