import type { LogEntry } from '@kvist/contract/learningLog';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApprovalNotice } from './ApprovalNotice';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Photo } from '../../components/media/Photo';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { QueryList } from '../../components/ui/QueryList';
import { useFormatters } from '../../hooks/format';
import { useLogEntriesQuery } from '../../hooks/logEntries';
import { useScope } from '../../hooks/scope';
import { usePendingRecords } from '../../hooks/syncQueue';
import { isImage } from '../../utils/attachments';
import { mergePendingRecords } from '../../utils/pendingRecords';

/** Photos are shown uncropped, so that no child at an edge is missed. */
function ApprovalCard({ entry }: { entry: LogEntry }): ReactElement {
  const { formatDayAndTime } = useFormatters();
  return (
    <Card className="gap-3 p-3.5">
      <View>
        <AppText variant="heading">{entry.ownerName}</AppText>
        <AppText variant="caption" color="muted">
          {formatDayAndTime(entry.createdAt)}
        </AppText>
      </View>
      {entry.media.filter(isImage).map(photo => (
        <Photo key={photo.id} photo={photo} isUncropped className="aspect-[1.33] rounded-control" />
      ))}
      <ApprovalNotice entry={entry} />
    </Card>
  );
}

export function LogApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const { group } = useScope();
  const query = useLogEntriesQuery({ groupId: group?.id, status: 'awaitingApproval' });
  const { items } = mergePendingRecords(query.data, usePendingRecords('logEntry'));
  return (
    <View className="w-full max-w-[640px] flex-1 self-center">
      <ScreenHeader title={t('learningLog.statuses.awaitingApproval')} subtitle={group?.name} />
      <QueryList
        query={query}
        items={items}
        renderItem={entry => <ApprovalCard entry={entry} />}
        emptyState={{ icon: Check, tone: 'success', title: t('learningLog.approval.empty') }}
        skeletonShape="photoCards"
      />
    </View>
  );
}
