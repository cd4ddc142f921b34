import { compact, sortBy } from 'es-toolkit/array';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AssignmentDetail } from './AssignmentDetail';
import { AssignmentMenu } from './AssignmentMenu';
import { ReviewDetail } from './ReviewDetail';
import { SubmissionRow } from './SubmissionRow';
import { SubmissionTableHeader } from './SubmissionTableHeader';
import { SplitView } from '../../components/layout/SplitView';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { QueryList } from '../../components/ui/QueryList';
import { useAssignmentQuery } from '../../hooks/assignments';
import { useFormatters } from '../../hooks/format';
import { useIsTablet } from '../../hooks/layout';
import {
  useAndroidBack,
  useIsLinkTarget,
  useOpenScreen,
  useSelectId,
} from '../../hooks/navigation';
import { useSubmissionTableQuery } from '../../hooks/submissions';
import {
  DISPLAY_STATUSES,
  getDisplayStatus,
  matchesFilter,
  type SubmissionFilter,
} from '../../utils/submissionStatus';

interface SubmissionTableViewProps {
  assignmentId: string;
  selectedId: string | undefined;
}

/** A teacher's view of one assignment: the whole group, and one student's work beside it. */
export function SubmissionTableView({
  assignmentId,
  selectedId,
}: SubmissionTableViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const isTablet = useIsTablet();
  const openScreen = useOpenScreen();
  const selectId = useSelectId();
  const [filter, setFilter] = useState<SubmissionFilter>('all');
  const assignmentQuery = useAssignmentQuery(assignmentId);
  const tableQuery = useSubmissionTableQuery(assignmentId);
  const assignment = assignmentQuery.data;
  const students = sortBy(tableQuery.data ?? [], [
    row => DISPLAY_STATUSES.indexOf(getDisplayStatus(row)),
  ]);
  const filteredStudents = students.filter(row => matchesFilter(row, filter));
  const firstSubmitted = students.find(({ state }) => state === 'submitted');
  const isLinkTarget = useIsLinkTarget();
  const closeTable = (): void =>
    isLinkTarget ? selectId(undefined) : openScreen('Assignments', {});
  useAndroidBack(selectedId && !isTablet ? undefined : closeTable);

  function renderDetail(): ReactNode {
    if (selectedId === assignmentId) return <AssignmentDetail assignmentId={assignmentId} />;
    const student = students.find(({ id }) => id === selectedId);
    return (
      assignment &&
      student && (
        <ReviewDetail
          key={student.id}
          assignment={assignment}
          student={student}
          students={filteredStudents}
        />
      )
    );
  }

  return (
    <SplitView
      detail={renderDetail()}
      placeholder={{
        icon: Inbox,
        title: t('students.select'),
        message: t('review.selectMessage'),
        action: firstSubmitted && {
          label: t('review.start'),
          onPress: () => selectId(firstSubmitted.id),
        },
      }}
    >
      <View className="flex-row items-end gap-3 px-4 pb-3 pt-1">
        <View className="flex-1 items-start">
          <Button
            variant="text"
            size="small"
            icon={ChevronLeft}
            label={t('assignments.title')}
            onPress={closeTable}
            className="-ml-2"
          />
          <AppText role="heading" variant="title" numberOfLines={2}>
            {assignment?.title ?? t('draftKinds.assignment')}
          </AppText>
          {assignment && (
            <AppText variant="small" color="muted">
              {compact([
                assignment.groupName,
                assignment.subject,
                assignment.status === 'closed'
                  ? t('assignments.statuses.closed')
                  : formatDayAndTime(assignment.dueAt),
              ]).join(' · ')}
            </AppText>
          )}
        </View>
        {assignment && <AssignmentMenu assignment={assignment} />}
      </View>
      <QueryList
        query={tableQuery}
        items={filteredStudents}
        emptyState={{
          icon: Inbox,
          title: t(filter === 'all' ? 'students.empty' : 'submissions.noMatches'),
        }}
        header={
          assignment && (
            <SubmissionTableHeader
              assignment={assignment}
              students={students}
              filter={filter}
              onFilterChange={setFilter}
            />
          )
        }
        renderItem={student => (
          <SubmissionRow student={student} isSelected={student.id === selectedId} />
        )}
      />
    </SplitView>
  );
}
