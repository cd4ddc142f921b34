import Search from 'lucide-react-native/icons/search';

import type { HomeSource } from '../homeSource';

export const searchHomeSource: HomeSource = {
  listShortcuts: ({ scope, t }) =>
    scope.isStaff
      ? [{ title: t('search.title'), icon: Search, tone: 'secondary', route: { name: 'Search' } }]
      : [],
};
