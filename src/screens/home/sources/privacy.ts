import Download from 'lucide-react-native/icons/download';

import { findUpcomingLeavingDate } from '../../../utils/leavingDates';
import { getFirstName } from '../../../utils/names';
import type { HomeSource } from '../homeSource';

export const privacyHomeSource: HomeSource = {
  listActions({ scope: { child }, t, formatters }) {
    const leavingDate = child && findUpcomingLeavingDate(child);
    if (!leavingDate) return [];
    return [
      {
        title: t('logDownload.title'),
        subtitle: t('logDownload.lastDay', {
          name: getFirstName(child.displayName),
          date: formatters.formatPattern(leavingDate, 'd MMMM'),
        }),
        icon: Download,
        tone: 'warning',
        route: { name: 'ChildProfile' },
      },
    ];
  },
};
