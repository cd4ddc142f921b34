import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignmentDetail } from './AssignmentDetail';
import { StudentAssignmentList } from './StudentAssignmentList';
import { SubmissionTableView } from './SubmissionTableView';
import { TeacherAssignmentList } from './TeacherAssignmentList';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SplitView } from '../../components/layout/SplitView';
import { ChildSwitcher } from '../../components/scope/ChildSwitcher';
import { useScope } from '../../hooks/scope';
import type { ScreenProps } from '../../types/navigation';

export function AssignmentsScreen({ route }: ScreenProps<'Assignments'>): ReactElement {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const { selectedId, assignmentId } = route.params ?? {};
  if (isStaff && assignmentId) {
    return (
      <SubmissionTableView key={assignmentId} assignmentId={assignmentId} selectedId={selectedId} />
    );
  }
  return (
    <SplitView
      detail={selectedId && <AssignmentDetail key={selectedId} assignmentId={selectedId} />}
      placeholder={{
        icon: ClipboardCheck,
        title: t('assignments.select'),
        message: t('assignments.selectMessage'),
      }}
    >
      <ScreenHeader title={t('assignments.title')} />
      <ChildSwitcher />
      {isStaff ? (
        <TeacherAssignmentList selectedId={selectedId} />
      ) : (
        <StudentAssignmentList selectedId={selectedId} />
      )}
    </SplitView>
  );
}
