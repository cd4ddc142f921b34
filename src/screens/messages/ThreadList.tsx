import type { BroadcastSummary, Thread, ThreadForm, ThreadQuery } from '@kvist/contract/messages';
import { orderBy } from 'es-toolkit/array';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BroadcastRow } from './BroadcastRow';
import { ThreadRow } from './ThreadRow';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { QueryList } from '../../components/ui/QueryList';
import { useFeedQuery } from '../../hooks/feed';
import { useThreadsQuery } from '../../hooks/messages';
import { useScope } from '../../hooks/scope';
import { usePendingRecords } from '../../hooks/syncQueue';
import { mergePendingRecords } from '../../utils/pendingRecords';

interface ThreadListProps {
  status: ThreadQuery['status'];
  selectedId: string | undefined;
  /** Undefined for staff without a group. */
  onCreate: (() => void) | undefined;
}

function getSortTime(item: Thread | BroadcastSummary): number {
  return Date.parse('lastMessageAt' in item ? item.lastMessageAt : item.createdAt);
}

export function ThreadList({ status, selectedId, onCreate }: ThreadListProps): ReactElement {
  const { t } = useTranslation();
  const { child, isStaff } = useScope();
  const query = useThreadsQuery(status);
  const { data: feed } = useFeedQuery();
  const pendingThreads = usePendingRecords<ThreadForm>('thread').filter(
    ({ draft }) => !child || draft.values.childId === child.id
  );
  const pendingBroadcasts = usePendingRecords('broadcast');
  const broadcasts = feed && !status ? feed.recentBroadcasts : [];
  const { items, pending } = mergePendingRecords(
    query.data && orderBy([...query.data, ...broadcasts], [getSortTime], ['desc']),
    [...pendingThreads, ...pendingBroadcasts]
  );

  function getEmptyState(): EmptyStateProps | undefined {
    if (pending.length > 0) return undefined;
    if (status) return { icon: MessageCircle, title: t(`messages.emptyViews.${status}`) };
    return {
      icon: MessageCircle,
      title: t('messages.empty'),
      message: t(isStaff ? 'messages.emptyForStaff' : 'messages.emptyForFamily'),
      action: onCreate && { label: t('messages.newMessage'), icon: Plus, onPress: onCreate },
    };
  }

  return (
    <QueryList
      query={query}
      items={items}
      renderItem={item =>
        'lastMessageAt' in item ? (
          <ThreadRow thread={item} isSelected={item.id === selectedId} />
        ) : (
          <BroadcastRow broadcast={item} isSelected={item.id === selectedId} />
        )
      }
      header={<PendingRecordList records={pending} />}
      emptyState={getEmptyState()}
    />
  );
}
