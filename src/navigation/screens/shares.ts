import { ShareChooserScreen } from '../../screens/shares/ShareChooserScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const SHARE_SCREENS = {
  ShareChooser: { component: ShareChooserScreen, isEditor: true },
} satisfies Partial<ScreenDefinitions>;
