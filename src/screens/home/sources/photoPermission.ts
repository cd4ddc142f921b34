import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { getFirstName } from '../../../utils/names';
import type { HomeSource } from '../homeSource';

export const photoPermissionHomeSource: HomeSource = {
  listShortcuts: ({ scope, t }) =>
    scope.role === 'preschoolTeacher'
      ? [
          {
            title: t('photoPermission.title'),
            icon: ShieldCheck,
            tone: 'success',
            route: { name: 'PhotoPermissions' },
          },
        ]
      : [],

  listActions({ scope: { child }, t }, feed) {
    if (child?.schoolKind === 'preschool' && child.photoPermissionAnswer === null) {
      const subtitle = t('photoPermission.guardianQuestion', {
        name: getFirstName(child.displayName),
      });
      return [
        {
          title: t('photoPermission.prompt'),
          subtitle,
          icon: ShieldCheck,
          tone: 'warning',
          route: { name: 'ChildProfile' },
        },
      ];
    }
    return feed.pendingPhotoReviews.map(({ childId, childName, photoCount }) => ({
      title: t('photoReview.prompt', { count: photoCount }),
      subtitle: t('photoReview.promptReason', { name: getFirstName(childName) }),
      icon: EyeOff,
      tone: 'warning',
      route: { name: 'PhotoReview', params: { childId, childName } },
    }));
  },
};
