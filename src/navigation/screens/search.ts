import { SearchScreen } from '../../screens/search/SearchScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const SEARCH_SCREENS = {
  Search: { component: SearchScreen },
} satisfies Partial<ScreenDefinitions>;
