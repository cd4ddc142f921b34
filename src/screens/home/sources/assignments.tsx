import type { FeedAssignment } from '@kvist/contract/assignments';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { getSubjectStyle } from '../../../theme/subjects';
import type { ScreenRoute } from '../../../types/navigation';
import type { HomeContext, HomeLink, HomeSource } from '../homeSource';

function toHomeLink(
  { scope, t, formatters }: HomeContext,
  { id, title, subject, dueAt, isReturned, reviewCount }: FeedAssignment
): HomeLink {
  const route: ScreenRoute = {
    name: 'Assignments',
    params: scope.isStaff ? { assignmentId: id } : { selectedId: id },
  };
  if (reviewCount) {
    const subtitle = t('submissions.counts.submitted', { count: reviewCount });
    return { title, route, subtitle, icon: Inbox, tone: 'primary' };
  }
  if (isReturned) {
    return {
      title,
      route,
      subtitle: t('submissions.statuses.returned'),
      icon: Undo2,
      tone: 'warning',
    };
  }
  const subtitle = t('assignments.dueAt', { time: formatters.formatDayAndTime(dueAt) });
  return { title, route, subtitle, ...getSubjectStyle(subject) };
}

export const assignmentHomeSource: HomeSource = {
  listShortcuts: ({ scope: { role, school }, t }) =>
    role === 'parent' && school.kind === 'school'
      ? [
          {
            title: t('assignments.title'),
            icon: ClipboardCheck,
            tone: 'primary',
            route: { name: 'Assignments' },
          },
        ]
      : [],

  listActions: (context, feed) =>
    feed.assignments.map(assignment => toHomeLink(context, assignment)),
};
