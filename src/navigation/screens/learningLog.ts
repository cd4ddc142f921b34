import House from 'lucide-react-native/icons/house';

import type { ScreenDefinitions } from '../screenDefinition';

export const LEARNING_LOG_SCREENS = {
  LearningLog: { component: () => null, tab: { labelKey: 'common.loading', icon: House } },
} satisfies Partial<ScreenDefinitions>;
