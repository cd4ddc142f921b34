import Mail from 'lucide-react-native/icons/mail';

import { WeeklyLetterEditorScreen } from '../../screens/weeklyLetters/WeeklyLetterEditorScreen';
import { WeeklyLettersScreen } from '../../screens/weeklyLetters/WeeklyLettersScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const WEEKLY_LETTER_SCREENS = {
  WeeklyLetters: { component: WeeklyLettersScreen, notificationKinds: ['weeklyLetter'] },
  WeeklyLetterEditor: {
    component: WeeklyLetterEditorScreen,
    isEditor: true,
    create: { labelKey: 'weeklyLetters.new', icon: Mail, roles: ['preschoolTeacher', 'teacher'] },
  },
} satisfies Partial<ScreenDefinitions>;
