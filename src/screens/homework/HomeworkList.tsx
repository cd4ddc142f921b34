import type { Homework, HomeworkForm } from '@kvist/contract/homework';
import { getMondayOfDate } from '@kvist/contract/weeks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RestoreButton } from '../../components/groupMaterial/RestoreButton';
import { ViewChips } from '../../components/groupMaterial/ViewChips';
import { HomeworkRow } from '../../components/homework/HomeworkRow';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import { AppText } from '../../components/ui/AppText';
import { CreateButton } from '../../components/ui/CreateButton';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { QueryList } from '../../components/ui/QueryList';
import { useHomeworkListQuery } from '../../hooks/homework';
import { useOpenScreen, useSelectId } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { usePendingRecords } from '../../hooks/syncQueue';
import { useWeekFormatters } from '../../hooks/weekFormat';
import { mergePendingRecords } from '../../utils/pendingRecords';

const READER_VIEWS = ['current', 'past'] as const;
const STAFF_VIEWS = [...READER_VIEWS, 'deleted'] as const;

function WeekHeading({ date }: { date: string }): ReactElement {
  const { formatWeek, formatWeekDates } = useWeekFormatters();
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-2.5 pt-1">
      <AppText role="heading" variant="heading">
        {formatWeek(date)}
      </AppText>
      <AppText variant="small" color="muted">
        {formatWeekDates(date)}
      </AppText>
    </View>
  );
}

export function HomeworkList({ selectedId }: { selectedId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { group } = useScope();
  const selectId = useSelectId();
  const openScreen = useOpenScreen();
  const [view, setView] = useState<(typeof STAFF_VIEWS)[number]>('current');
  const query = useHomeworkListQuery(view);
  const pendingHomework = usePendingRecords<HomeworkForm>('homework').filter(
    ({ draft }) => draft.values.groupId === group?.id
  );
  const { items, pending } = mergePendingRecords(query.data, pendingHomework);
  const views = group ? STAFF_VIEWS : READER_VIEWS;
  const openEditor = (): void => openScreen('HomeworkEditor');

  function getEmptyState(): EmptyStateProps {
    if (view !== 'current') return { icon: NotebookPen, title: t('homework.noMatches') };
    return {
      icon: NotebookPen,
      title: t('homework.empty'),
      message: t(group ? 'homework.emptyForStaff' : 'homework.emptyForReader'),
      action: group && { label: t('homework.create'), icon: Plus, onPress: openEditor },
    };
  }

  function renderHomework(homework: Homework, index: number): ReactElement {
    const { id, dueDate, deletedAt } = homework;
    const previous = items?.[index - 1];
    const startsWeek = !previous || getMondayOfDate(previous.dueDate) !== getMondayOfDate(dueDate);
    return (
      <>
        {startsWeek && <WeekHeading date={dueDate} />}
        {deletedAt ? (
          <HomeworkRow
            homework={homework}
            trailing={<RestoreButton kind="homework" recordId={id} />}
          />
        ) : (
          <HomeworkRow
            homework={homework}
            isSelected={id === selectedId}
            onPress={() => selectId(id)}
          />
        )}
      </>
    );
  }

  return (
    <>
      <ViewChips
        options={views.map(value => ({ value, label: t(`homework.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <QueryList
        query={query}
        items={items}
        renderItem={renderHomework}
        header={<PendingRecordList records={pending} />}
        emptyState={pending.length === 0 ? getEmptyState() : undefined}
      />
      {group && <CreateButton label={t('homework.new')} onPress={openEditor} />}
    </>
  );
}
