import { hasBeenHeld, type DevelopmentTalkListItem } from '@kvist/contract/developmentTalks';
import { sortBy } from 'es-toolkit/array';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';

import { DevelopmentTalkRow } from '../../../components/developmentTalks/DevelopmentTalkRow';
import { getNoTimeKey, countOwnAnswers } from '../../../utils/developmentTalks';
import { getFirstName } from '../../../utils/names';
import type { HomeContext, HomeLink, HomeSource } from '../homeSource';

const MAX_ACTION_COUNT = 3;
const LINK_STYLE = { icon: CalendarHeart, tone: 'accent' } as const;

function describeAction(
  { scope, t, formatters }: HomeContext,
  talk: DevelopmentTalkListItem
): Pick<HomeLink, 'title' | 'subtitle'> {
  const { studentName, scheduledAt, questionCount } = talk;
  const time = scheduledAt ? formatters.formatDayAndTime(scheduledAt) : t(getNoTimeKey(scope.role));
  const name = getFirstName(studentName);
  const answerCount = countOwnAnswers(talk, scope.role);
  const isStudent = scope.role === 'student';
  if (scope.isStaff || answerCount === questionCount) {
    return { title: isStudent ? t('talks.talk') : t('talks.about', { name }), subtitle: time };
  }
  return {
    title: isStudent ? t('talks.prepareOwn') : t('talks.prepareAbout', { name }),
    subtitle: `${time} · ${t('talks.answerProgress', { answerCount, questionCount })}`,
  };
}

export const developmentTalkHomeSource: HomeSource = {
  listShortcuts: ({ t }) => [
    { ...LINK_STYLE, title: t('talks.shortTitle'), route: { name: 'DevelopmentTalks' } },
  ],

  listActions(context, feed) {
    const openTalks = feed.developmentTalks.filter(talk => !hasBeenHeld(talk));
    return sortBy(openTalks, ['scheduledAt'])
      .slice(0, MAX_ACTION_COUNT)
      .map(talk => ({
        ...LINK_STYLE,
        ...describeAction(context, talk),
        route: { name: 'DevelopmentTalks', params: { selectedId: talk.id } },
      }));
  },

  listNews: ({ openLink }, feed) =>
    feed.developmentTalks.filter(hasBeenHeld).map(talk => ({
      sortAt: talk.heldAt ?? talk.createdAt,
      element: (
        <DevelopmentTalkRow
          key={talk.id}
          talk={talk}
          onPress={() => openLink('DevelopmentTalks', { selectedId: talk.id })}
        />
      ),
    })),
};
