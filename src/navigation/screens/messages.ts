import { STAFF_ROLES } from '@kvist/contract/roles';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { BroadcastEditorScreen } from '../../screens/messages/BroadcastEditorScreen';
import { MessagesScreen } from '../../screens/messages/MessagesScreen';
import { ThreadEditorScreen } from '../../screens/messages/ThreadEditorScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const MESSAGE_SCREENS = {
  Messages: {
    component: MessagesScreen,
    tab: {
      labelKey: 'messages.title',
      icon: MessageCircle,
      getBadgeCount: feed => feed.unreadMessageCount,
    },
    notificationKinds: ['thread'],
  },
  ThreadEditor: {
    component: ThreadEditorScreen,
    isEditor: true,
    create: {
      labelKey: 'messages.newMessage',
      icon: MessageCircle,
      roles: [...STAFF_ROLES, 'parent', 'student'],
    },
  },
  BroadcastEditor: {
    component: BroadcastEditorScreen,
    isEditor: true,
    create: { labelKey: 'broadcasts.new', icon: Megaphone, roles: STAFF_ROLES },
  },
} satisfies Partial<ScreenDefinitions>;
