import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';
import { getMondayOfDate } from '@kvist/contract/weeks';
import { range } from 'es-toolkit/math';
import { upperFirst } from 'es-toolkit/string';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityPlanSheet } from './ActivityPlanSheet';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ActivityRow } from '../../components/plans/ActivityRow';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useFormatters } from '../../hooks/format';
import { useActivitiesQuery } from '../../hooks/planItems';
import { useQueuedActivities } from '../../hooks/queuedActivities';
import { useWeekFormatters } from '../../hooks/weekFormat';

const WORKDAY_COUNT = 5;

/** The group's activities, day by day. Saturday and Sunday appear only when they have one. */
export function WeekView({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const { formatWeek, formatWeekDates } = useWeekFormatters();
  const today = toSchoolDate(new Date());
  const [monday, setMonday] = useState(getMondayOfDate(today));
  const [newActivityDate, setNewActivityDate] = useState<string>();
  const query = useActivitiesQuery({ groupId, from: monday, to: addDaysToDate(monday, 6) });
  const { items, pending } = useQueuedActivities(query.data);

  function renderDay(dayIndex: number): ReactElement | null {
    const date = addDaysToDate(monday, dayIndex);
    const activities = items.filter(activity => activity.date === date);
    const pendingRecords = pending.filter(
      ({ draft: { values, editorRoute } }) =>
        values.date === date &&
        editorRoute.name === 'PlanActivityEditor' &&
        editorRoute.params?.groupId === groupId
    );
    const isEmpty = activities.length + pendingRecords.length === 0;
    if (dayIndex >= WORKDAY_COUNT && isEmpty) return null;
    const dayName = upperFirst(formatPattern(date, 'EEEE d MMM'));
    return (
      <Section
        key={date}
        title={date === today ? `${dayName} · ${t('common.today')}` : dayName}
        action={{ label: t('planActivities.addToDay'), onPress: () => setNewActivityDate(date) }}
      >
        <PendingRecordList records={pendingRecords} />
        {isEmpty && (
          <AppText variant="small" color="muted">
            {t('planActivities.nothingPlanned')}
          </AppText>
        )}
        {activities.length > 0 && (
          <RowGroup>
            {activities.map(activity => (
              <ActivityRow key={activity.id} activity={activity} detail={activity.planTitle} />
            ))}
          </RowGroup>
        )}
      </Section>
    );
  }

  return (
    <ScrollContent onRefresh={query.refetch}>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={ChevronLeft}
          variant="surface"
          label={t('planActivities.previousWeek')}
          onPress={() => setMonday(addDaysToDate(monday, -7))}
        />
        <View className="flex-1 items-center">
          <AppText role="heading" variant="heading">
            {formatWeek(monday)}
          </AppText>
          <AppText variant="small" color="muted">
            {formatWeekDates(monday)}
          </AppText>
        </View>
        <IconButton
          icon={ChevronRight}
          variant="surface"
          label={t('planActivities.nextWeek')}
          onPress={() => setMonday(addDaysToDate(monday, 7))}
        />
      </View>
      {query.data ? range(7).map(renderDay) : <QueryFallback query={query} />}
      <ActivityPlanSheet
        groupId={groupId}
        date={newActivityDate}
        onClose={() => setNewActivityDate(undefined)}
      />
    </ScrollContent>
  );
}
