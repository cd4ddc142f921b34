import type { PlanOverview } from '@kvist/contract/planReports';
import type { Plan } from '@kvist/contract/plans';
import { pick } from 'es-toolkit/object';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui/AppText';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useFormatters } from '../../hooks/format';
import { useOpenLink } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

interface AssignmentSectionProps extends Pick<PlanOverview, 'assignments'> {
  plan: Plan;
}

export function AssignmentSection({
  plan,
  assignments,
}: AssignmentSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { isStaff, role } = useScope();
  const { formatDayAndTime } = useFormatters();
  const openLink = useOpenLink();
  const canCreate = role === 'teacher';
  const createAction = {
    label: t('assignments.new'),
    onPress: () =>
      openLink('AssignmentEditor', {
        planValues: { planId: plan.id, ...pick(plan, ['groupId', 'matrixId']) },
      }),
  };
  if (assignments.length === 0 && !canCreate) return null;
  return (
    <Section title={t('plans.assignments')} action={canCreate ? createAction : undefined}>
      {assignments.length === 0 ? (
        <AppText variant="small" color="muted">
          {t('assignments.empty')}
        </AppText>
      ) : (
        <RowGroup>
          {assignments.map(({ id, title, dueAt }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={formatDayAndTime(dueAt)}
              leading={<IconTile icon={ClipboardCheck} />}
              onPress={() =>
                openLink('Assignments', {
                  selectedId: id,
                  assignmentId: isStaff ? id : undefined,
                })
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
