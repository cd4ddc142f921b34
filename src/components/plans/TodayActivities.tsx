import type { PlanActivity } from '@kvist/contract/planActivities';
import { toSchoolDate } from '@kvist/contract/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from './ActivityRow';
import { usePlansQuery } from '../../hooks/plans';
import { useIsPreloadDue } from '../../hooks/preload';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function TodayActivities({
  activities,
}: {
  activities: PlanActivity[];
}): ReactElement | null {
  const { t } = useTranslation();
  // Caches the plans for the editors' picker, which is often first opened offline.
  usePlansQuery({}, useIsPreloadDue());
  // A cached feed can be from an earlier day.
  const todayActivities = activities.filter(({ date }) => date === toSchoolDate(new Date()));
  if (todayActivities.length === 0) return null;
  return (
    <Section title={t('planActivities.today')}>
      <RowGroup>
        {todayActivities.map(activity => (
          <ActivityRow key={activity.id} activity={activity} detail={activity.planTitle} />
        ))}
      </RowGroup>
    </Section>
  );
}
