import type { Group, GroupChild } from '@kvist/contract/people';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewAssessmentRow } from './NewAssessmentRow';
import { StudentAssignments } from './StudentAssignments';
import { StudentProgress } from '../../components/assessments/StudentProgress';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useOpenLink } from '../../hooks/navigation';
import { useUserRuntime } from '../../hooks/runtime';
import { usePendingRecords } from '../../hooks/syncQueue';

export function StudentDetail({
  student,
  group,
}: {
  student: GroupChild;
  group: Group;
}): ReactElement {
  const { t } = useTranslation();
  const { cache } = useUserRuntime();
  const openLink = useOpenLink();
  const [view, setView] = useState<'progress' | 'assignments'>('progress');
  const studentId = student.id;
  const pendingAssessments = usePendingRecords('assessment').filter(
    ({ nextItem }) => nextItem.body.studentId === studentId
  );

  return (
    <>
      <DetailHeader title={student.displayName} subtitle={group.name} />
      <ScrollContent onRefresh={cache.invalidatePaths}>
        <RowGroup>
          <NewAssessmentRow studentId={studentId} groupId={group.id} />
          <ListRow
            title={t('students.learningLog')}
            leading={<IconTile icon={Sprout} tone="success" />}
            onPress={() => openLink('LearningLog', { selectedId: studentId })}
          />
          <ListRow
            title={t('talks.title')}
            leading={<IconTile icon={CalendarHeart} />}
            onPress={() => openLink('DevelopmentTalks', { studentId })}
          />
        </RowGroup>
        <PendingRecordList records={pendingAssessments} />
        <SegmentedControl
          value={view}
          onChange={setView}
          options={[
            { value: 'progress', label: t('progress.title') },
            { value: 'assignments', label: t('assignments.title') },
          ]}
        />
        {view === 'progress' ? (
          <StudentProgress studentId={studentId} />
        ) : (
          <StudentAssignments studentId={studentId} />
        )}
      </ScrollContent>
    </>
  );
}
