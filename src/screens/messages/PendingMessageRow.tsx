import type { MessageForm } from '@kvist/contract/messages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageBubble } from './MessageBubble';
import { PendingRecordCard } from '../../components/sync/PendingRecordCard';
import { AppText } from '../../components/ui/AppText';
import { useIsOnline } from '../../hooks/network';
import type { PendingRecord } from '../../hooks/syncQueue';

/** A text on its way looks like a sent one. Anything slower gets the card with progress and actions. */
export function PendingMessageRow({
  record,
}: {
  record: PendingRecord<MessageForm>;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { draft, nextItem } = record;
  if (!isOnline || nextItem.errorCode || draft.attachments.length > 0) {
    return (
      <View className="w-[420px] max-w-full self-end">
        <PendingRecordCard record={record} />
      </View>
    );
  }
  return (
    <View className="max-w-[82%] items-end gap-1 self-end">
      <MessageBubble body={draft.values.body} isOutgoing />
      <AppText variant="caption" color="muted">
        {t('messages.you')} · {t('drafts.status.sending')}
      </AppText>
    </View>
  );
}
