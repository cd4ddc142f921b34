import House from 'lucide-react-native/icons/house';

import type { ScreenDefinitions } from '../screenDefinition';

export const WEEKLY_LETTER_SCREENS = {
  HomeworkAndLetters: { component: () => null, tab: { labelKey: 'common.loading', icon: House } },
} satisfies Partial<ScreenDefinitions>;
