import ContactRound from 'lucide-react-native/icons/contact-round';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';

import { AdminGroupsScreen } from '../../screens/admin/AdminGroupsScreen';
import { AdminPeopleScreen } from '../../screens/admin/AdminPeopleScreen';
import { AuditLogScreen } from '../../screens/admin/AuditLogScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const ADMIN_SCREENS = {
  AdminGroups: { component: AdminGroupsScreen, tab: { labelKey: 'people.groups', icon: Users } },
  AdminPeople: {
    component: AdminPeopleScreen,
    tab: { labelKey: 'admin.people', icon: ContactRound },
  },
  AuditLog: { component: AuditLogScreen, tab: { labelKey: 'audit.title', icon: ScrollText } },
} satisfies Partial<ScreenDefinitions>;
