import { isEntryOverdue, type LogSummary } from '@kvist/contract/learningLog';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LogOwner } from './logOwner';
import { Avatar } from '../../components/ui/Avatar';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Tag } from '../../components/ui/Tag';
import { useFormatters } from '../../hooks/format';
import { useLogOverviewQuery } from '../../hooks/logEntries';
import { useSelectId } from '../../hooks/navigation';

interface LogOwnerListProps {
  owners: LogOwner[];
  selectedId: string | undefined;
}

/** The names come from the cached group, so every log opens offline too. */
export function LogOwnerList({ owners, selectedId }: LogOwnerListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const selectId = useSelectId();
  const query = useLogOverviewQuery();

  function describeLastEntry(log: LogSummary): string {
    if (isEntryOverdue(log)) return t('learningLog.overdue');
    if (!log.lastEntryOn) return t('learningLog.empty');
    if (log.daysWithoutEntry < 2) return formatDay(log.lastEntryOn);
    return t('learningLog.daysAgo', { dayCount: log.daysWithoutEntry });
  }

  return (
    <>
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      <RowGroup>
        {owners.map(({ id, displayName }) => {
          const log = query.data?.children.find(({ childId }) => childId === id);
          return (
            <ListRow
              key={id}
              title={displayName}
              subtitle={log && describeLastEntry(log)}
              leading={<Avatar name={displayName} />}
              trailing={
                log && isEntryOverdue(log) ? (
                  <Tag
                    tone="warning"
                    label={t('learningLog.days', { dayCount: log.daysWithoutEntry })}
                  />
                ) : null
              }
              isSelected={id === selectedId}
              onPress={() => selectId(id)}
            >
              {log && log.awaitingApprovalCount > 0 && (
                <View className="flex-row pt-1">
                  <Tag
                    icon={Camera}
                    tone="accent"
                    label={t('learningLog.statuses.awaitingApproval')}
                  />
                </View>
              )}
            </ListRow>
          );
        })}
      </RowGroup>
    </>
  );
}
