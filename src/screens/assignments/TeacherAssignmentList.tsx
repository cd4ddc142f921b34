import type { Assignment, AssignmentForm } from '@kvist/contract/assignments';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignmentRow } from './AssignmentRow';
import { SubmissionCountsBar } from './SubmissionCountsBar';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import { CreateButton } from '../../components/ui/CreateButton';
import { QueryList } from '../../components/ui/QueryList';
import { Tag } from '../../components/ui/Tag';
import { useAssignmentsQuery } from '../../hooks/assignments';
import { useFormatters } from '../../hooks/format';
import { useIsTablet } from '../../hooks/layout';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { usePendingRecords } from '../../hooks/syncQueue';
import { mergePendingRecords } from '../../utils/pendingRecords';

export function TeacherAssignmentList({
  selectedId,
}: {
  selectedId: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { group } = useScope();
  const { formatDayAndTime } = useFormatters();
  const isTablet = useIsTablet();
  const openScreen = useOpenScreen();
  const query = useAssignmentsQuery();
  const pendingAssignments = usePendingRecords<AssignmentForm>('assignment').filter(
    ({ draft }) => draft.values.groupId === group?.id
  );
  const { items, pending } = mergePendingRecords(query.data, pendingAssignments);
  const isEmpty = items?.length === 0 && pending.length === 0;
  const openEditor = (): void => openScreen('AssignmentEditor');
  const emptyState = {
    icon: ClipboardCheck,
    title: t('assignments.empty'),
    message: t('assignments.emptyForTeacher'),
    action: group && { label: t('assignments.create'), icon: Plus, onPress: openEditor },
  };

  function renderAssignment(assignment: Assignment): ReactElement {
    const { id, status, dueAt, submissionCounts } = assignment;
    return (
      <AssignmentRow
        assignment={assignment}
        detail={formatDayAndTime(dueAt)}
        isSelected={id === selectedId}
        trailing={
          status === 'published' ? undefined : (
            <Tag
              tone={status === 'draft' ? 'warning' : 'muted'}
              label={t(`assignments.statuses.${status}`)}
            />
          )
        }
        onPress={() =>
          openScreen('Assignments', status === 'draft' ? { selectedId: id } : { assignmentId: id })
        }
      >
        {status !== 'draft' && submissionCounts && (
          <SubmissionCountsBar counts={submissionCounts} />
        )}
      </AssignmentRow>
    );
  }

  return (
    <>
      <QueryList
        query={query}
        items={items}
        renderItem={renderAssignment}
        header={<PendingRecordList records={pending} />}
        emptyState={isEmpty ? emptyState : undefined}
      />
      {group && !isTablet && !isEmpty && (
        <CreateButton label={t('assignments.new')} onPress={openEditor} />
      )}
    </>
  );
}
