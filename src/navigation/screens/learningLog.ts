import Sprout from 'lucide-react-native/icons/sprout';

import { ChildModeStartScreen } from '../../screens/childMode/ChildModeStartScreen';
import { GoalEditorScreen } from '../../screens/goals/GoalEditorScreen';
import { CoverageRecordsScreen } from '../../screens/learningLog/CoverageRecordsScreen';
import { LearningLogScreen } from '../../screens/learningLog/LearningLogScreen';
import { LogApprovalsScreen } from '../../screens/learningLog/LogApprovalsScreen';
import { LogEntryEditorScreen } from '../../screens/learningLog/LogEntryEditorScreen';
import { LogEntryScreen } from '../../screens/learningLog/LogEntryScreen';
import { PortfolioScreen } from '../../screens/learningLog/PortfolioScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const LEARNING_LOG_SCREENS = {
  LearningLog: {
    component: LearningLogScreen,
    tab: { labelKey: 'learningLog.title', icon: Sprout },
  },
  LogEntry: { component: LogEntryScreen, notificationKinds: ['log'] },
  LogEntryEditor: {
    component: LogEntryEditorScreen,
    isEditor: true,
    create: {
      labelKey: 'learningLog.newEntry',
      icon: Sprout,
      roles: ['preschoolTeacher', 'teacher', 'student', 'parent'],
    },
  },
  LogApprovals: { component: LogApprovalsScreen },
  CoverageRecords: { component: CoverageRecordsScreen },
  Portfolio: { component: PortfolioScreen },
  GoalEditor: { component: GoalEditorScreen, isEditor: true },
  ChildModeStart: { component: ChildModeStartScreen },
} satisfies Partial<ScreenDefinitions>;
