import House from 'lucide-react-native/icons/house';

import type { ScreenDefinitions } from '../screenDefinition';

export const PLAN_SCREENS = {
  Planning: { component: () => null, tab: { labelKey: 'common.loading', icon: House } },
} satisfies Partial<ScreenDefinitions>;
