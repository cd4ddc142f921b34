import type { Thread } from '@kvist/contract/messages';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ExclusiveEditor } from '../../components/sync/ExclusiveEditor';
import { UnsentDrafts } from '../../components/sync/UnsentDrafts';
import { Button } from '../../components/ui/Button';
import { MenuButton } from '../../components/ui/MenuButton';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryFallback';
import {
  useMarkThreadRead,
  useMessagesQuery,
  useThreadActionMutation,
  useThreadQuery,
} from '../../hooks/messages';
import { useSelectId } from '../../hooks/navigation';
import { useThreadText } from '../../hooks/threadText';

function ThreadHeader({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const selectId = useSelectId();
  const { audience } = useThreadText(thread);
  const mutation = useThreadActionMutation(thread.id);

  // The thread closes first, since an open one would be marked read again.
  function closeThread(action: 'unread' | 'archive'): void {
    selectId(undefined);
    mutation.mutate(action);
  }

  return (
    <>
      <DetailHeader title={thread.subject} subtitle={audience}>
        <MenuButton
          variant="surface"
          title={thread.subject}
          actions={[
            { label: t('messages.markUnread'), icon: Mail, onPress: () => closeThread('unread') },
            thread.isArchived
              ? {
                  label: t('messages.unarchive'),
                  icon: ArchiveRestore,
                  onPress: () => mutation.mutate('unarchive'),
                }
              : {
                  label: t('messages.archive'),
                  description: t('messages.archiveHint'),
                  icon: Archive,
                  onPress: () => closeThread('archive'),
                },
          ]}
        />
      </DetailHeader>
      {thread.needsConfirmation && (
        <View className="px-4 pb-2">
          <Notice icon={Megaphone} message={t('broadcasts.confirmHint')}>
            <Button
              variant="outline"
              size="small"
              icon={Check}
              label={t('broadcasts.confirm')}
              isLoading={mutation.isPending}
              onPress={() => mutation.mutate('confirm')}
            />
          </Notice>
        </View>
      )}
    </>
  );
}

export function ThreadDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const threadQuery = useThreadQuery(id);
  const messagesQuery = useMessagesQuery(id);
  const thread = threadQuery.data;
  useMarkThreadRead(thread, messagesQuery.data);
  const unsentReplies = <UnsentDrafts filter={draft => draft.values.threadId === id} />;

  if (!thread) {
    return (
      <>
        <DetailHeader title={t('draftKinds.message')} />
        <ScrollContent>
          <QueryFallback query={threadQuery} />
          {threadQuery.error && unsentReplies}
        </ScrollContent>
      </>
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <View className="w-full max-w-[820px] flex-1 self-center">
        <ThreadHeader thread={thread} />
        <View className="flex-1 border-t border-border">
          <MessageList thread={thread} query={messagesQuery} />
        </View>
        <View className="px-4 py-3">
          {thread.canReply ? (
            <ExclusiveEditor draftKey={`reply ${id}`}>
              <MessageComposer threadId={id} />
            </ExclusiveEditor>
          ) : (
            <ScrollView className="max-h-72" contentContainerClassName="gap-3">
              <Notice icon={Lock} message={t('errors.thread_closed')} />
              {unsentReplies}
            </ScrollView>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
