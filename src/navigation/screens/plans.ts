import { STAFF_ROLES } from '@kvist/contract/roles';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import { ActivityEditorScreen } from '../../screens/plans/ActivityEditorScreen';
import { PlanDocumentationScreen } from '../../screens/plans/PlanDocumentationScreen';
import { PlanEditorScreen } from '../../screens/plans/PlanEditorScreen';
import { PlanningScreen } from '../../screens/plans/PlanningScreen';
import { ReflectionEditorScreen } from '../../screens/plans/ReflectionEditorScreen';
import { TermReportScreen } from '../../screens/plans/TermReportScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const PLAN_SCREENS = {
  Planning: {
    component: PlanningScreen,
    notificationKinds: ['plan'],
    tab: { labelKey: 'plans.title', icon: ClipboardList },
  },
  PlanEditor: {
    component: PlanEditorScreen,
    isEditor: true,
    create: { labelKey: 'plans.new', icon: ClipboardList, roles: STAFF_ROLES },
  },
  PlanActivityEditor: { component: ActivityEditorScreen, isEditor: true },
  PlanReflectionEditor: { component: ReflectionEditorScreen, isEditor: true },
  PlanDocumentation: { component: PlanDocumentationScreen },
  TermReport: { component: TermReportScreen },
} satisfies Partial<ScreenDefinitions>;
