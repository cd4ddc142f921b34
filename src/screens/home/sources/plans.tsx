import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import { TodayActivities } from '../../../components/plans/TodayActivities';
import type { HomeSource } from '../homeSource';

export const planHomeSource: HomeSource = {
  // Staff have the screen as a tab.
  listShortcuts: ({ scope, t }) =>
    scope.isStaff
      ? []
      : [
          {
            title: t('plans.title'),
            icon: ClipboardList,
            tone: 'accent',
            route: { name: 'Planning' },
          },
        ],

  listSections: ({ scope }, feed) =>
    scope.isStaff ? [<TodayActivities key="plans" activities={feed.todayPlanActivities} />] : [],

  listActions: ({ t, formatters }, feed) =>
    feed.unevaluatedPlans.map(({ id, title, endDate }) => ({
      title: t('plans.evaluateNamed', { title }),
      subtitle: t('plans.endedOn', { date: formatters.formatPattern(endDate, 'd MMMM') }),
      icon: ClipboardList,
      tone: 'warning',
      route: { name: 'Planning', params: { selectedId: id } },
    })),
};
