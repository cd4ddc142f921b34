import Users from 'lucide-react-native/icons/users';

import { AdminGroupsScreen } from '../../screens/admin/AdminGroupsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const ADMIN_SCREENS = {
  AdminGroups: { component: AdminGroupsScreen, tab: { labelKey: 'people.groups', icon: Users } },
  AdminPeople: { component: () => null, tab: { labelKey: 'common.loading', icon: Users } },
  AuditLog: { component: () => null, tab: { labelKey: 'common.loading', icon: Users } },
} satisfies Partial<ScreenDefinitions>;
