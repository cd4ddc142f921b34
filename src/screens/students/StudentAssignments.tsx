import { compact } from 'es-toolkit/array';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmissionStatusTag } from '../../components/assignments/SubmissionStatusTag';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { RowGroup } from '../../components/ui/RowGroup';
import { useAssignmentsQuery } from '../../hooks/assignments';
import { useFormatters } from '../../hooks/format';
import { useOpenLink } from '../../hooks/navigation';
import { getSubjectStyle } from '../../theme/subjects';

export function StudentAssignments({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const openLink = useOpenLink();
  const query = useAssignmentsQuery(studentId);
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length === 0)
    return <EmptyState icon={ClipboardCheck} title={t('assignments.empty')} />;

  return (
    <>
      <RowGroup>
        {query.data.map(({ id, title, subject, studentStatuses: [status] }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={compact([subject, formatDay(status.dueAt)]).join(' · ')}
            leading={<IconTile {...getSubjectStyle(subject)} />}
            trailing={<SubmissionStatusTag status={status} />}
            onPress={() => openLink('Assignments', { assignmentId: id, selectedId: studentId })}
          />
        ))}
      </RowGroup>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('common.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
