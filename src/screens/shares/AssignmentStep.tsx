import type { Assignment } from '@kvist/contract/assignments';
import { getDeadlineBlockReason, isSubmitted } from '@kvist/contract/submissions';
import { compact } from 'es-toolkit/array';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareTargets } from './useShareTargets';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { useAssignmentsQuery } from '../../hooks/assignments';
import { useFormatters } from '../../hooks/format';
import { getSubjectStyle } from '../../theme/subjects';

function canSubmit({ status, allowLate, studentStatuses: [ownStatus] }: Assignment): boolean {
  const deadline = { isClosed: status === 'closed', isPastDue: ownStatus.isPastDue, allowLate };
  return !isSubmitted(ownStatus) && getDeadlineBlockReason(deadline) === undefined;
}

export function AssignmentStep(): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { openSubmission } = useShareTargets();
  const query = useAssignmentsQuery();
  return (
    <QueryList
      query={query}
      items={query.data?.filter(canSubmit)}
      emptyState={{
        icon: ClipboardCheck,
        title: t('shares.noAssignments'),
        message: t('shares.noAssignmentsHint'),
      }}
      renderItem={({ id, title, subject, studentStatuses: [{ dueAt }] }) => (
        <Card>
          <ListRow
            title={title}
            subtitle={compact([subject, formatDayAndTime(dueAt)]).join(' · ')}
            leading={<IconTile {...getSubjectStyle(subject)} />}
            onPress={() => openSubmission(id)}
          />
        </Card>
      )}
    />
  );
}
