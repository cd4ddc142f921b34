import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { HomeworkAndLettersScreen } from '../../screens/homework/HomeworkAndLettersScreen';
import { HomeworkEditorScreen } from '../../screens/homework/HomeworkEditorScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const HOMEWORK_SCREENS = {
  HomeworkAndLetters: {
    component: HomeworkAndLettersScreen,
    notificationKinds: ['homework'],
    tab: {
      labelKey: 'homework.withLettersShort',
      icon: NotebookPen,
      getBadgeCount: feed => feed.weeklyLetters.filter(letter => letter.isUnread).length,
    },
  },
  HomeworkEditor: {
    component: HomeworkEditorScreen,
    isEditor: true,
    create: { labelKey: 'homework.new', icon: NotebookPen, roles: ['teacher'] },
  },
} satisfies Partial<ScreenDefinitions>;
