import type { Message, Thread } from '@kvist/contract/messages';
import { isStaffRole } from '@kvist/contract/roles';
import { clsx } from 'clsx';
import { compact } from 'es-toolkit/array';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageBubble } from './MessageBubble';
import { MediaGallery } from '../../components/media/MediaGallery';
import { AppText } from '../../components/ui/AppText';
import { MenuButton } from '../../components/ui/MenuButton';
import { Tag } from '../../components/ui/Tag';
import { useFeedback } from '../../hooks/feedback';
import { useFormatters } from '../../hooks/format';
import { useWithdrawMessageMutation } from '../../hooks/messages';
import { useScope } from '../../hooks/scope';
import { getFirstName } from '../../utils/names';

function MessageMenu({ messageId }: { messageId: string }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const withdrawMutation = useWithdrawMessageMutation();

  async function withdrawMessage(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('messages.withdrawQuestion'),
      message: t('messages.withdrawWarning'),
      confirmLabel: t('messages.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawMutation.mutate(messageId);
  }

  return (
    <MenuButton
      title={t('messages.ownMessage')}
      actions={[
        { label: t('messages.withdraw'), icon: Undo2, tone: 'danger', onPress: withdrawMessage },
      ]}
    />
  );
}

interface MessageRowProps {
  message: Message;
  thread: Thread;
}

export function MessageRow({ message, thread }: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { user, isStaff } = useScope();
  const { formatPattern, formatList } = useFormatters();
  const { body, media, isFromStaff, isWithdrawn } = message;
  const isOwn = message.senderId === user.id;
  const isOutgoing = isOwn || (isStaff && isFromStaff);
  const senderName = message.senderName ?? t(isFromStaff ? 'messages.staff' : 'roles.parent');

  function getReceipt(): string | undefined {
    if (!isOutgoing || isWithdrawn || !message.isReadByRecipient) return undefined;
    const familyMembers = thread.participants.filter(({ role }) => !isStaffRole(role));
    const readers = familyMembers.filter(({ id }) => message.readBy.includes(id));
    if (familyMembers.length < 2 || readers.length === 0) return t('messages.read');
    return t('messages.readBy', {
      names: formatList(readers.map(({ displayName }) => getFirstName(displayName))),
    });
  }

  return (
    <View className={clsx('gap-1', isOutgoing ? 'items-end' : 'items-start')}>
      <View className={clsx('w-full items-center', isOutgoing ? 'flex-row-reverse' : 'flex-row')}>
        <View className={clsx('max-w-[82%] gap-1', media.length > 0 && 'w-[340px]')}>
          <MediaGallery key={message.id} media={media} />
          {body !== '' && <MessageBubble body={body} isOutgoing={isOutgoing} />}
          {isWithdrawn && <Tag icon={Undo2} label={t('messages.withdrawn')} />}
        </View>
        {isOwn && !isWithdrawn && <MessageMenu key={message.id} messageId={message.id} />}
      </View>
      <AppText variant="caption" color="muted">
        {compact([
          isOwn ? t('messages.you') : senderName,
          formatPattern(message.sentAt, 'HH:mm'),
          getReceipt(),
        ]).join(' · ')}
      </AppText>
    </View>
  );
}
