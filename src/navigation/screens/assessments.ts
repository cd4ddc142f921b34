import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import Table from 'lucide-react-native/icons/table';
import Users from 'lucide-react-native/icons/users';

import { AssessmentCorrectionScreen } from '../../screens/assessments/AssessmentCorrectionScreen';
import { AssessmentEditorScreen } from '../../screens/assessments/AssessmentEditorScreen';
import { AssessmentScreen } from '../../screens/assessments/AssessmentScreen';
import { ClassAssessmentEditorScreen } from '../../screens/assessments/ClassAssessmentEditorScreen';
import { ProgressScreen } from '../../screens/assessments/ProgressScreen';
import { MatricesScreen } from '../../screens/matrices/MatricesScreen';
import { MatrixEditorScreen } from '../../screens/matrices/MatrixEditorScreen';
import { StudentsScreen } from '../../screens/students/StudentsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const ASSESSMENT_SCREENS = {
  Progress: {
    component: ProgressScreen,
    tab: { labelKey: 'progress.title', icon: ChartNoAxesColumnIncreasing },
  },
  Students: { component: StudentsScreen, tab: { labelKey: 'students.title', icon: Users } },
  Matrices: { component: MatricesScreen },
  MatrixEditor: {
    component: MatrixEditorScreen,
    isEditor: true,
    create: { labelKey: 'matrices.new', icon: Table, roles: ['teacher'] },
  },
  Assessment: { component: AssessmentScreen, notificationKinds: ['assessment'] },
  AssessmentEditor: { component: AssessmentEditorScreen, isEditor: true },
  AssessmentCorrection: { component: AssessmentCorrectionScreen, isEditor: true },
  ClassAssessmentEditor: { component: ClassAssessmentEditorScreen, isEditor: true },
} satisfies Partial<ScreenDefinitions>;
