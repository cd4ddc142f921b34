import { compact } from 'es-toolkit/array';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { HomeworkRow } from '../../../components/homework/HomeworkRow';
import { getSubjectStyle } from '../../../theme/subjects';
import type { HomeSource } from '../homeSource';

export const homeworkHomeSource: HomeSource = {
  // Guardians have the screen as a tab.
  listShortcuts: ({ scope: { role }, t }) =>
    role === 'teacher' || role === 'student'
      ? [
          {
            title: t('homework.withLettersShort'),
            icon: NotebookPen,
            tone: 'primary',
            route: { name: 'HomeworkAndLetters' },
          },
        ]
      : [],

  listActions({ scope, t, formatters }, feed) {
    if (scope.isStaff) return [];
    return feed.homework.map(({ id, title, subject, dueDate }) => ({
      ...getSubjectStyle(subject),
      title,
      subtitle: compact([t('draftKinds.homework'), subject, formatters.formatDay(dueDate)]).join(
        ' · '
      ),
      route: { name: 'HomeworkAndLetters', params: { section: 'homework', selectedId: id } },
    }));
  },

  listNews({ scope, openLink }, feed) {
    if (!scope.isStaff) return [];
    return feed.homework.map(homework => ({
      sortAt: homework.createdAt,
      element: (
        <HomeworkRow
          key={homework.id}
          homework={homework}
          onPress={() => openLink('HomeworkAndLetters', { selectedId: homework.id })}
        />
      ),
    }));
  },
};
