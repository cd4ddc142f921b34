import {
  contactPageSchema,
  messagePageSchema,
  threadPageSchema,
  threadSchema,
  type Contact,
  type Message,
  type Thread,
  type ThreadQuery,
} from '@kvist/contract/messages';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useApiListQuery,
  useApiMutation,
  useListedRecordQuery,
  type ApiMutation,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { useFeedback } from './feedback';
import { useIsOnlineInForeground } from './foreground';
import { useScope } from './scope';

export const THREADS_PATH = '/threads';
export const MESSAGES_PATH = '/messages';
export const BROADCASTS_PATH = '/broadcasts';
/** Everything that shows a message or an unread count. */
export const MESSAGE_PATHS = [THREADS_PATH, MESSAGES_PATH, BROADCASTS_PATH, '/feed', '/children'];

/** Staff get the threads of all their groups, so that the active group hides no message. */
export function useThreadsQuery(status: ThreadQuery['status']): ListQueryResult<Thread> {
  const { child } = useScope();
  return useApiListQuery({
    path: THREADS_PATH,
    params: { childId: child?.id, status },
    schema: threadPageSchema,
  });
}

export function useThreadQuery(id: string): RecordQueryResult<Thread> {
  return useListedRecordQuery({ collectionPath: THREADS_PATH, id, schema: threadSchema });
}

/** Newest first. */
export function useMessagesQuery(threadId: string): ListQueryResult<Message> {
  return useApiListQuery({ path: MESSAGES_PATH, params: { threadId }, schema: messagePageSchema });
}

export function useContactsQuery(childId: string): ListQueryResult<Contact> {
  return useApiListQuery({
    path: '/message-contacts',
    params: { childId },
    schema: contactPageSchema,
    enabled: childId !== '',
  });
}

/** Marks the thread read up to its newest loaded message, while the user is looking at it. */
export function useMarkThreadRead(thread: Thread | undefined, messages: Message[] = []): void {
  const { user } = useScope();
  const isFocused = useIsFocused();
  const isVisible = useIsOnlineInForeground() && isFocused && thread !== undefined;
  const { mutate } = useApiMutation({
    buildRequest: ({ id, threadId }: Message) => ({
      method: 'post',
      path: `${THREADS_PATH}/${threadId}/read`,
      body: { messageId: id },
    }),
    invalidatedPaths: MESSAGE_PATHS,
    showsErrorToast: false,
  });
  const newestReceived = messages.find(message => message.senderId !== user.id);
  const isUnread =
    Boolean(thread?.unreadCount) || newestReceived?.readBy.includes(user.id) === false;
  const newestId = messages.at(0)?.id;

  const markRead = useEffectEvent(() => mutate(messages[0]));
  useEffect(() => {
    if (isVisible && isUnread && newestId) markRead();
  }, [isVisible, isUnread, newestId]);
}

export function useThreadActionMutation(
  threadId: string
): ApiMutation<'unread' | 'archive' | 'unarchive' | 'confirm'> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: action => ({ method: 'post', path: `${THREADS_PATH}/${threadId}/${action}` }),
    invalidatedPaths: MESSAGE_PATHS,
    onSuccess: (_, action) => showSuccess(t(`messages.actionToasts.${action}`)),
  });
}

export function useWithdrawMessageMutation(): ApiMutation<string> {
  return useApiMutation({
    buildRequest: id => ({ method: 'delete', path: `${MESSAGES_PATH}/${id}` }),
    invalidatedPaths: MESSAGE_PATHS,
  });
}
