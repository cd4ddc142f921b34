import House from 'lucide-react-native/icons/house';

import type { ScreenDefinitions } from '../screenDefinition';

export const ASSESSMENT_SCREENS = {
  Progress: { component: () => null, tab: { labelKey: 'common.loading', icon: House } },
  Students: { component: () => null, tab: { labelKey: 'common.loading', icon: House } },
} satisfies Partial<ScreenDefinitions>;
