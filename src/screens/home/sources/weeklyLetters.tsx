import Mail from 'lucide-react-native/icons/mail';

import { WeeklyLetterRow } from '../../../components/weeklyLetters/WeeklyLetterRow';
import type { HomeContext, HomeSource } from '../homeSource';

function openLetter({ scope, openLink }: HomeContext, selectedId: string): void {
  if (scope.school.kind === 'preschool') openLink('WeeklyLetters', { selectedId });
  else openLink('HomeworkAndLetters', { section: 'letters', selectedId });
}

export const weeklyLetterHomeSource: HomeSource = {
  listShortcuts: ({ scope, t }) =>
    scope.school.kind === 'preschool'
      ? [
          {
            title: t('weeklyLetters.shortTitle'),
            icon: Mail,
            tone: 'primary',
            route: { name: 'WeeklyLetters' },
          },
        ]
      : [],

  listNews: (context, feed) =>
    feed.weeklyLetters
      .filter((letter, index) => index === 0 || letter.isUnread)
      .map(letter => ({
        sortAt: letter.publishedAt ?? letter.createdAt,
        element: (
          <WeeklyLetterRow
            key={letter.id}
            letter={letter}
            onPress={() => openLetter(context, letter.id)}
          />
        ),
      })),
};
