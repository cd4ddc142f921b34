import type { Thread } from '@kvist/contract/messages';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { InboxRow } from './InboxRow';
import { Avatar } from '../../components/ui/Avatar';
import { IconTile } from '../../components/ui/IconTile';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { useThreadText } from '../../hooks/threadText';

interface ThreadRowProps {
  thread: Thread;
  isSelected: boolean;
}

export function ThreadRow({ thread, isSelected }: ThreadRowProps): ReactElement {
  const openScreen = useOpenScreen();
  const { isStaff, groups } = useScope();
  const showsGroup = isStaff && groups.length > 1 && thread.groupName !== null;
  const { counterpartName, title, preview } = useThreadText(thread);

  function renderAvatar(): ReactElement {
    if (thread.broadcastId) return <IconTile icon={Megaphone} tone="warning" />;
    if (!isStaff && thread.groupName !== null) return <IconTile icon={Users} tone="secondary" />;
    return <Avatar name={counterpartName} />;
  }

  return (
    <InboxRow
      leading={renderAvatar()}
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
