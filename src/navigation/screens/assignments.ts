import House from 'lucide-react-native/icons/house';

import type { ScreenDefinitions } from '../screenDefinition';

export const ASSIGNMENT_SCREENS = {
  Assignments: { component: () => null, tab: { labelKey: 'common.loading', icon: House } },
} satisfies Partial<ScreenDefinitions>;
