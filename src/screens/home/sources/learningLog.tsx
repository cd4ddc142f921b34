import { isEntryOverdue, type LogSummary } from '@kvist/contract/learningLog';
import Camera from 'lucide-react-native/icons/camera';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Sprout from 'lucide-react-native/icons/sprout';

import { LogEntryCard } from '../../../components/learningLog/LogEntryCard';
import { getTabNames } from '../../../config/tabs';
import { getFirstName } from '../../../utils/names';
import type { HomeContext, HomeLink, HomeSource } from '../homeSource';

function listApprovalLinks({ t }: HomeContext, logs: LogSummary[]): HomeLink[] {
  return logs
    .filter(log => log.awaitingApprovalCount > 0)
    .map(log => ({
      title: t('learningLog.approval.prompt', {
        name: getFirstName(log.childName),
        count: log.awaitingApprovalCount,
      }),
      subtitle: t('learningLog.statuses.awaitingApproval'),
      icon: Camera,
      tone: 'accent',
      route: { name: 'LogApprovals' },
    }));
}

function listOverdueLinks({ t, formatters }: HomeContext, logs: LogSummary[]): HomeLink[] {
  const names = logs.filter(isEntryOverdue).map(log => getFirstName(log.childName));
  if (names.length === 0) return [];
  return [
    {
      title: t('learningLog.overdueCount', { count: names.length }),
      subtitle: formatters.formatList(names),
      icon: Sprout,
      tone: 'warning',
      route: { name: 'LearningLog', params: {} },
    },
  ];
}

export const learningLogHomeSource: HomeSource = {
  listShortcuts({ scope: { role, group, school }, t }) {
    if (role === 'preschoolTeacher' && group) {
      return [
        {
          title: t('childMode.title'),
          icon: FaceSlightlySmiling,
          tone: 'secondary',
          route: { name: 'ChildModeStart' },
        },
      ];
    }
    if (getTabNames(school.kind, role).includes('LearningLog')) return [];
    return [
      {
        title: t('learningLog.title'),
        icon: Sprout,
        tone: 'success',
        route: { name: 'LearningLog' },
      },
    ];
  },

  listActions: (context, { logReminders }) => [
    ...listApprovalLinks(context, logReminders),
    ...listOverdueLinks(context, logReminders),
  ],

  listNews: ({ openLink }, feed) =>
    feed.logEntries.map(entry => ({
      sortAt: entry.publishedAt ?? entry.createdAt,
      element: (
        <LogEntryCard
          key={entry.id}
          entry={entry}
          onPress={() => openLink('LogEntry', { selectedId: entry.id })}
        />
      ),
    })),
};
