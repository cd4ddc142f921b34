import House from 'lucide-react-native/icons/house';

import { ConflictScreen } from '../../screens/drafts/ConflictScreen';
import { DraftsScreen } from '../../screens/drafts/DraftsScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { GroupMembersScreen } from '../../screens/people/GroupMembersScreen';
import { PasswordChangeScreen } from '../../screens/settings/PasswordChangeScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const CORE_SCREENS = {
  Home: { component: HomeScreen, tab: { labelKey: 'home.title', icon: House } },
  Settings: { component: SettingsScreen },
  PasswordChange: { component: PasswordChangeScreen },
  Drafts: { component: DraftsScreen },
  Conflict: { component: ConflictScreen },
  GroupMembers: { component: GroupMembersScreen },
} satisfies Partial<ScreenDefinitions>;
