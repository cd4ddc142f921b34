import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';

import { getFirstName } from '../../../utils/names';
import type { HomeSource } from '../homeSource';

export const peopleHomeSource: HomeSource = {
  listShortcuts({ scope: { group, child }, t }) {
    if (group)
      return [
        {
          title: t('people.shortTitle'),
          icon: Users,
          tone: 'secondary',
          route: { name: 'GroupMembers' },
        },
      ];
    if (!child) return [];
    const title = t('people.aboutChild', { name: getFirstName(child.displayName) });
    return [{ title, icon: UserRound, tone: 'secondary', route: { name: 'ChildProfile' } }];
  },
};
