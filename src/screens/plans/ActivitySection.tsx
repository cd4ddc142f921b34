import type { Plan } from '@kvist/contract/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListFooter } from './ListFooter';
import { ActivityRow } from '../../components/plans/ActivityRow';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import { AppText } from '../../components/ui/AppText';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useFormatters } from '../../hooks/format';
import { useOpenScreen } from '../../hooks/navigation';
import { useActivitiesQuery } from '../../hooks/planItems';
import { useQueuedActivities } from '../../hooks/queuedActivities';
import { getPlanPhase } from '../../utils/plans';

export function ActivitySection({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const openScreen = useOpenScreen();
  const query = useActivitiesQuery({ planId: plan.id });
  const { items, pending } = useQueuedActivities(query.data);

  function openEditor(): void {
    const date = getPlanPhase(plan) === 'current' ? undefined : plan.startDate;
    openScreen('PlanActivityEditor', { planId: plan.id, groupId: plan.groupId, date });
  }

  return (
    <Section
      title={t('planActivities.title')}
      action={{ label: t('planActivities.new'), onPress: openEditor }}
    >
      <PendingRecordList records={pending.filter(({ draft }) => draft.values.planId === plan.id)} />
      {items.length > 0 && (
        <RowGroup>
          {items.map(activity => (
            <ActivityRow key={activity.id} activity={activity} detail={formatDay(activity.date)} />
          ))}
        </RowGroup>
      )}
      {query.data?.length === 0 && (
        <AppText variant="small" color="muted">
          {t('planActivities.empty')}
        </AppText>
      )}
      <ListFooter query={query} />
    </Section>
  );
}
