import { uniq } from 'es-toolkit/array';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { ImportantBroadcastCard } from '../../../components/messages/ImportantBroadcastCard';
import { getFirstName } from '../../../utils/names';
import type { HomeSource } from '../homeSource';

export const messageHomeSource: HomeSource = {
  listPinnedCards: (_context, feed) =>
    feed.pendingThreads
      .filter(thread => thread.needsConfirmation)
      .map(thread => <ImportantBroadcastCard key={thread.id} thread={thread} />),

  listActions({ scope, t, formatters }, feed) {
    const threads = feed.pendingThreads.filter(thread => thread.unreadCount > 0);
    if (threads.every(thread => thread.needsConfirmation)) return [];
    const names = formatters.formatList(
      uniq(threads.map(({ childName }) => getFirstName(childName)))
    );
    const subjects = threads.map(thread => thread.subject).join(' · ');
    return [
      {
        title: t('messages.unreadCount', { count: feed.unreadMessageCount }),
        subtitle: scope.isStaff ? t('people.aboutChild', { name: names }) : subjects,
        icon: MessageCircle,
        tone: 'primary',
        route: {
          name: 'Messages',
          params: { selectedId: threads.length === 1 ? threads[0].id : undefined },
        },
      },
    ];
  },
};
