import type { Assignment } from '@kvist/contract/assignments';
import { compact } from 'es-toolkit/array';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignmentInstructions } from './AssignmentInstructions';
import { AssignmentMenu } from './AssignmentMenu';
import { StudentAssignmentContent } from './StudentAssignmentContent';
import { MatrixSection } from '../../components/assessments/MatrixSection';
import { DetailFallback } from '../../components/layout/DetailFallback';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useActiveStudentId } from '../../hooks/activeStudent';
import { useAssignmentQuery } from '../../hooks/assignments';
import { useOpenScreen } from '../../hooks/navigation';
import { useUserRuntime } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';
import { findStudentStatus } from '../../utils/submissionStatus';

function TeacherAssignmentContent({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { id, status, matrixId } = assignment;
  return (
    <>
      {status === 'draft' && (
        <Notice tone="primary" icon={Lock} message={t('assignments.draftNotice')}>
          <Button
            variant="outline"
            size="small"
            label={t('assignments.continueDraft')}
            onPress={() => openScreen('AssignmentEditor', { recordId: id })}
          />
        </Notice>
      )}
      <AssignmentInstructions assignment={assignment} />
      {matrixId && <MatrixSection matrixId={matrixId} />}
      {status !== 'draft' && (
        <Button
          variant="outline"
          label={t('submissions.showAll')}
          onPress={() => openScreen('Assignments', { assignmentId: id })}
        />
      )}
    </>
  );
}

export function AssignmentDetail({ assignmentId }: { assignmentId: string }): ReactElement {
  const { t } = useTranslation();
  const { cache } = useUserRuntime();
  const { isStaff } = useScope();
  const studentId = useActiveStudentId();
  const query = useAssignmentQuery(assignmentId);
  const assignment = query.data;
  if (!assignment) return <DetailFallback title={t('draftKinds.assignment')} query={query} />;
  // A guardian's draft of a comment can lead here while a sibling is the active child.
  const status = findStudentStatus(assignment, studentId) ?? assignment.studentStatuses.at(0);

  return (
    <>
      <DetailHeader
        title={assignment.title}
        subtitle={compact([assignment.groupName, assignment.subject]).join(' · ')}
      >
        {isStaff && <AssignmentMenu assignment={assignment} />}
      </DetailHeader>
      <ScrollContent onRefresh={cache.invalidatePaths}>
        {isStaff && <TeacherAssignmentContent assignment={assignment} />}
        {status && <StudentAssignmentContent assignment={assignment} status={status} />}
      </ScrollContent>
    </>
  );
}
