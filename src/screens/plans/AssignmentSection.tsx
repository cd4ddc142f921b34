import type { PlanOverview } from '@kvist/contract/planReports';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useFormatters } from '../../hooks/format';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

export function AssignmentSection({
  assignments,
}: Pick<PlanOverview, 'assignments'>): ReactElement | null {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const { formatDayAndTime } = useFormatters();
  const openScreen = useOpenScreen();
  if (assignments.length === 0) return null;
  return (
    <Section title={t('plans.assignments')}>
      <RowGroup>
        {assignments.map(({ id, title, dueAt }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={formatDayAndTime(dueAt)}
            leading={<IconTile icon={ClipboardCheck} />}
            onPress={() =>
              openScreen('Assignments', { selectedId: id, assignmentId: isStaff ? id : undefined })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
