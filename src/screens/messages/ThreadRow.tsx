import type { Thread } from '@kvist/contract/messages';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { InboxRow } from './InboxRow';
import { useThreadText } from './useThreadText';
import { Avatar } from '../../components/ui/Avatar';
import { IconTile } from '../../components/ui/IconTile';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

interface ThreadRowProps {
  thread: Thread;
  isSelected: boolean;
}

export function ThreadRow({ thread, isSelected }: ThreadRowProps): ReactElement {
  const openScreen = useOpenScreen();
  const { isStaff, groups } = useScope();
  const showsGroup = isStaff && groups.length > 1 && thread.groupName !== null;
  const { counterpartName, title, preview } = useThreadText(thread);
  return (
    <InboxRow
      leading={
        thread.broadcastId ? (
          <IconTile icon={Megaphone} tone="warning" />
        ) : (
          <Avatar name={counterpartName} />
        )
      }
      title={title}
      subject={showsGroup ? `${thread.groupName} · ${thread.subject}` : thread.subject}
      preview={preview}
      sentAt={thread.lastMessageAt}
      unreadCount={thread.unreadCount}
      isSelected={isSelected}
      onPress={() => openScreen('Messages', { selectedId: thread.id })}
    />
  );
}
