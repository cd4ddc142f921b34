import { sumBy } from 'es-toolkit/math';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

import { AssignmentEditorScreen } from '../../screens/assignments/AssignmentEditorScreen';
import { AssignmentsScreen } from '../../screens/assignments/AssignmentsScreen';
import { SubmissionEditorScreen } from '../../screens/assignments/SubmissionEditorScreen';
import { SubmissionRedirectScreen } from '../../screens/assignments/SubmissionRedirectScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const ASSIGNMENT_SCREENS = {
  Assignments: {
    component: AssignmentsScreen,
    notificationKinds: ['assignment'],
    tab: {
      labelKey: 'assignments.title',
      icon: ClipboardCheck,
      getBadgeCount: feed => sumBy(feed.assignments, ({ reviewCount = 0 }) => reviewCount),
    },
  },
  AssignmentEditor: {
    component: AssignmentEditorScreen,
    isEditor: true,
    create: { labelKey: 'assignments.new', icon: ClipboardCheck, roles: ['teacher'] },
  },
  SubmissionEditor: { component: SubmissionEditorScreen, isEditor: true },
  SubmissionRedirect: { component: SubmissionRedirectScreen, notificationKinds: ['submission'] },
} satisfies Partial<ScreenDefinitions>;
