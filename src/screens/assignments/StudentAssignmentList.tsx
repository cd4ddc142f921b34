import type { Assignment } from '@kvist/contract/assignments';
import type { SubmissionStatus } from '@kvist/contract/submissions';
import { sortBy } from 'es-toolkit/array';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AssignmentRow } from './AssignmentRow';
import { DueTag } from './DueTag';
import { QueryList } from '../../components/ui/QueryList';
import { Section } from '../../components/ui/Section';
import { Tag } from '../../components/ui/Tag';
import { useActiveStudentId } from '../../hooks/activeStudent';
import { useAssignmentsQuery } from '../../hooks/assignments';
import { useFormatters } from '../../hooks/format';
import { useSelectId } from '../../hooks/navigation';
import { findStudentStatus, getDisplayStatus } from '../../utils/submissionStatus';

const SECTIONS = ['due', 'submitted', 'assessed', 'ended'] as const;

interface ListItem {
  id: string;
  assignment: Assignment;
  status: SubmissionStatus;
  section: (typeof SECTIONS)[number];
}

function getSection(
  assignment: Assignment,
  { state, isExcused }: SubmissionStatus
): ListItem['section'] {
  if (state === 'submitted' || state === 'assessed') return state;
  return isExcused || assignment.status === 'closed' ? 'ended' : 'due';
}

/** What is due is sorted by the nearest deadline. The other sections keep the server's order. */
function toListItems(assignments: Assignment[], studentId: string): ListItem[] {
  const items = assignments.flatMap(assignment => {
    const status = findStudentStatus(assignment, studentId);
    return status
      ? [{ id: assignment.id, assignment, status, section: getSection(assignment, status) }]
      : [];
  });
  return sortBy(items, [
    ({ section }) => SECTIONS.indexOf(section),
    ({ section, status }) => (section === 'due' ? Date.parse(status.dueAt) : 0),
  ]);
}

export function StudentAssignmentList({
  selectedId,
}: {
  selectedId: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const studentId = useActiveStudentId();
  const selectId = useSelectId();
  const query = useAssignmentsQuery();
  const items = toListItems(query.data ?? [], studentId);

  function renderItem({ id, assignment, status, section }: ListItem, index: number): ReactElement {
    const isDue = section === 'due';
    const displayStatus = getDisplayStatus(status);
    return (
      <View className="gap-2.5">
        {section !== items[index - 1]?.section && (
          <Section title={t(`assignments.sections.${section}`)} />
        )}
        <AssignmentRow
          assignment={assignment}
          detail={isDue ? undefined : formatDay(status.submittedAt ?? status.dueAt)}
          trailing={
            !isDue && status.hasUnreadFeedback ? (
              <Tag tone="primary" label={t('submissions.newFeedback')} />
            ) : undefined
          }
          isSelected={id === selectedId}
          onPress={() => selectId(id)}
        >
          {isDue && (
            <View className="flex-row flex-wrap gap-1.5 pt-1.5">
              <DueTag dueAt={status.dueAt} isOverdue={status.isPastDue} />
              {displayStatus === 'draft' && <Tag label={t('submissions.statuses.draft')} />}
              {displayStatus === 'returned' && (
                <Tag icon={Undo2} tone="warning" label={t('submissions.statuses.returned')} />
              )}
            </View>
          )}
        </AssignmentRow>
      </View>
    );
  }

  return (
    <QueryList
      query={query}
      items={items}
      renderItem={renderItem}
      emptyState={{
        icon: ClipboardCheck,
        title: t('assignments.empty'),
        message: t('assignments.emptyForStudent'),
      }}
    />
  );
}
