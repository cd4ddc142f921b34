import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssessmentTimeline } from '../../components/assessments/AssessmentTimeline';
import { MatrixView } from '../../components/assessments/MatrixView';
import { StudentProgress } from '../../components/assessments/StudentProgress';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SplitView } from '../../components/layout/SplitView';
import { ChildSwitcher } from '../../components/scope/ChildSwitcher';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useActiveStudentId } from '../../hooks/activeStudent';
import { useProgressQuery } from '../../hooks/assessments';
import { useSelectId } from '../../hooks/navigation';
import { useUserRuntime } from '../../hooks/runtime';
import type { ScreenProps } from '../../types/navigation';

function SubjectDetail({
  studentId,
  subject,
}: {
  studentId: string;
  subject: string;
}): ReactElement {
  const { t } = useTranslation();
  const query = useProgressQuery(studentId);
  const matrices = query.data?.subjects.find(progress => progress.subject === subject)?.matrices;
  return (
    <>
      <DetailHeader title={subject} subtitle={t('progress.fullTitle')} />
      <ScrollContent onRefresh={query.refetch}>
        {matrices?.map(({ matrixId, ...matrix }) => (
          <MatrixView key={matrixId} {...matrix} />
        ))}
        {query.data ? (
          <AssessmentTimeline progress={query.data} subject={subject} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </>
  );
}

export function ProgressScreen({ route }: ScreenProps<'Progress'>): ReactElement {
  const { t } = useTranslation();
  const { cache } = useUserRuntime();
  const studentId = useActiveStudentId();
  const selectId = useSelectId();
  const subject = route.params?.selectedId;
  return (
    <SplitView
      detail={subject && <SubjectDetail key={subject} studentId={studentId} subject={subject} />}
      placeholder={{
        icon: ChartNoAxesColumnIncreasing,
        title: t('progress.selectSubject'),
        message: t('progress.selectSubjectMessage'),
      }}
    >
      <ScreenHeader title={t('progress.title')} />
      <ChildSwitcher />
      <ScrollContent onRefresh={cache.invalidatePaths}>
        <StudentProgress
          studentId={studentId}
          selectedSubject={subject}
          onSelectSubject={selectId}
        />
      </ScrollContent>
    </SplitView>
  );
}
