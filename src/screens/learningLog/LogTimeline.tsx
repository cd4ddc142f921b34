import type { LogEntry, LogEntryForm, LogFilter } from '@kvist/contract/learningLog';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LogFilterBar } from './LogFilterBar';
import type { LogOwner } from './logOwner';
import { LogReaders } from './LogReaders';
import { LogEntryCard } from '../../components/learningLog/LogEntryCard';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { CreateButton } from '../../components/ui/CreateButton';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { QueryList } from '../../components/ui/QueryList';
import { useFormatters } from '../../hooks/format';
import { useLogEntriesQuery } from '../../hooks/logEntries';
import { useOpenScreen } from '../../hooks/navigation';
import { useRestoreRecordMutation } from '../../hooks/recordDeletion';
import { usePendingRecords } from '../../hooks/syncQueue';
import { mergePendingRecords } from '../../utils/pendingRecords';

interface LogTimelineProps {
  owner: LogOwner;
  onOpenEntry: (id: string) => void;
  selectedId?: string;
  /** In the wide layout the header has the create button. */
  isWide?: boolean;
}

/** `date` is set for the first entry of a day. */
function TimelineRow({ date, children }: { date?: string; children: ReactNode }): ReactElement {
  const { formatDay } = useFormatters();
  return (
    <View className="gap-2 pl-5">
      <View className="absolute -bottom-3 left-[5px] top-0 w-0.5 bg-border" />
      {date ? (
        <View className="justify-center">
          <View className="absolute -left-5 h-3 w-3 rounded-full bg-primary" />
          <AppText role="heading" variant="label" color="muted">
            {formatDay(date)}
          </AppText>
        </View>
      ) : null}
      {children}
    </View>
  );
}

export function LogTimeline({
  owner,
  onOpenEntry,
  selectedId,
  isWide,
}: LogTimelineProps): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const [filter, setFilter] = useState<LogFilter>({});
  const query = useLogEntriesQuery({ ownerUserId: owner.id, ...filter });
  const restoreMutation = useRestoreRecordMutation('learningLog');
  const pendingEntries = usePendingRecords<LogEntryForm>('logEntry').filter(({ draft }) =>
    draft.values.ownerUserIds.includes(owner.id)
  );
  const { items, pending } = mergePendingRecords(query.data, pendingEntries);
  const openEditor = (): void => openScreen('LogEntryEditor', { ownerUserIds: [owner.id] });

  function getEmptyState(): EmptyStateProps | undefined {
    if (pending.length > 0) return undefined;
    if (Object.values(filter).some(Boolean))
      return { icon: Sprout, title: t('learningLog.noMatches') };
    return {
      icon: Sprout,
      title: t('learningLog.empty'),
      message: t('learningLog.emptyMessage'),
      action: { label: t('learningLog.createEntry'), icon: Plus, onPress: openEditor },
    };
  }

  function renderEntry(entry: LogEntry, index: number): ReactElement {
    const { id, occurredOn, deletedAt } = entry;
    return (
      <TimelineRow date={items?.[index - 1]?.occurredOn === occurredOn ? undefined : occurredOn}>
        <LogEntryCard
          entry={entry}
          isWide={isWide}
          isSelected={id === selectedId}
          onPress={deletedAt ? undefined : () => onOpenEntry(id)}
        >
          {deletedAt && (
            <Button
              variant="outline"
              size="small"
              icon={Undo2}
              label={t('common.restore')}
              onPress={() => restoreMutation.mutate({ id, applyToCopies: true })}
            />
          )}
        </LogEntryCard>
      </TimelineRow>
    );
  }

  return (
    <View className="w-full max-w-[820px] flex-1 self-center">
      <LogFilterBar filter={filter} onChange={setFilter} />
      <QueryList
        query={query}
        items={items}
        renderItem={renderEntry}
        header={
          <View className="gap-3 pb-3">
            <LogReaders ownerName={owner.displayName} />
            <PendingRecordList records={pending} />
          </View>
        }
        emptyState={getEmptyState()}
        skeletonShape="photoCards"
      />
      {!isWide && <CreateButton label={t('learningLog.newEntry')} onPress={openEditor} />}
    </View>
  );
}
