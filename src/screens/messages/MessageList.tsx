import type { Message, MessageForm, Thread } from '@kvist/contract/messages';
import { toSchoolDate } from '@kvist/contract/time';
import { type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { MessageRow } from './MessageRow';
import { PendingMessageRow } from './PendingMessageRow';
import { AppText } from '../../components/ui/AppText';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Spinner } from '../../components/ui/Spinner';
import { VirtualList } from '../../components/ui/VirtualList';
import type { ListQueryResult } from '../../hooks/api';
import { useFormatters } from '../../hooks/format';
import { usePendingRecords, type PendingRecord } from '../../hooks/syncQueue';
import { mergePendingRecords } from '../../utils/pendingRecords';

const CONTENT_STYLE = { paddingHorizontal: 16 };
const SCROLL_BEHAVIOR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

type ListItem = Message | PendingRecord<MessageForm>;

interface MessageListProps {
  thread: Thread;
  query: ListQueryResult<Message>;
}

function getItemDate(item: ListItem): string {
  return toSchoolDate('draft' in item ? item.draft.updatedAt : item.sentAt);
}

/** A thread's messages, oldest first, followed by the queued ones. It opens at the end. */
export function MessageList({ thread, query }: MessageListProps): ReactElement {
  const { formatDay } = useFormatters();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const queuedMessages = usePendingRecords<MessageForm>('message').filter(
    ({ draft }) => draft.values.threadId === thread.id
  );
  const { items: messages = [], pending } = mergePendingRecords(query.data, queuedMessages);
  const items = [...[...messages].reverse(), ...pending];
  const lastQueuedId = queuedMessages.at(-1)?.id;

  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToEnd();
  }, [lastQueuedId]);

  // The keyboard shortens the list from below, which would hide the message being answered.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      listRef.current?.scrollToEnd()
    );
    return () => subscription.remove();
  }, []);

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    const date = getItemDate(item);
    const previousItem = items[index - 1];
    return (
      <View className="gap-2 pt-3">
        {(!previousItem || getItemDate(previousItem) !== date) && (
          <AppText variant="captionStrong" color="muted" className="text-center">
            {formatDay(date)}
          </AppText>
        )}
        {'draft' in item ? (
          <PendingMessageRow record={item} />
        ) : (
          <MessageRow message={item} thread={thread} />
        )}
      </View>
    );
  }

  if (!query.data && pending.length === 0) {
    return (
      <View className="flex-1 overflow-hidden p-4">
        <QueryFallback query={query} />
      </View>
    );
  }
  return (
    <VirtualList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onStartReached={loadOlderMessages}
      ListHeaderComponent={query.isFetchingNextPage ? <Spinner /> : null}
      ListFooterComponent={
        <ErrorNotice
          error={query.error}
          onRetry={query.isFetchNextPageError ? loadOlderMessages : query.refetch}
        />
      }
    />
  );
}
