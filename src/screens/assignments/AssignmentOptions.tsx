import type { AssignmentForm } from '@kvist/contract/assignments';
import type { Matrix } from '@kvist/contract/matrices';
import type { Plan, PlanLink } from '@kvist/contract/plans';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeadlineField } from './DeadlineField';
import { MatrixPicker } from '../../components/assessments/MatrixPicker';
import { SubjectField } from '../../components/assessments/SubjectField';
import { PlanPicker } from '../../components/plans/PlanPicker';
import { RowGroup } from '../../components/ui/RowGroup';
import { SelectRow } from '../../components/ui/SelectRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useScope } from '../../hooks/scope';

interface AssignmentOptionsProps {
  control: Control<AssignmentForm>;
  isGroupFixed: boolean;
  savedLink: PlanLink | undefined;
}

/** The editor's fields under the instructions. */
export function AssignmentOptions({
  control,
  isGroupFixed,
  savedLink,
}: AssignmentOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { groups } = useScope();
  const { field: subjectField, fieldState: subjectState } = useController({
    control,
    name: 'subject',
  });
  const { field: dueAtField, fieldState: dueAtState } = useController({ control, name: 'dueAt' });
  const { field: groupField } = useController({ control, name: 'groupId' });
  const { field: matrixField } = useController({ control, name: 'matrixId' });
  const { field: allowLateField } = useController({ control, name: 'allowLate' });
  const { field: planField } = useController({ control, name: 'planId' });

  function selectPlan(plan: Plan | undefined): void {
    planField.onChange(plan?.id ?? null);
    if (plan && matrixField.value === null) matrixField.onChange(plan.matrixId);
  }

  function selectMatrix(matrix: Matrix | undefined): void {
    matrixField.onChange(matrix?.id ?? null);
    if (matrix && subjectField.value === '') subjectField.onChange(matrix.subject);
  }

  return (
    <>
      <SubjectField
        value={subjectField.value}
        onChange={subjectField.onChange}
        errorMessage={subjectState.error?.message}
      />
      <DeadlineField
        value={dueAtField.value}
        onChange={dueAtField.onChange}
        errorMessage={dueAtState.error?.message}
      />
      <PlanPicker
        groupId={groupField.value}
        planId={planField.value}
        savedLink={savedLink}
        onChange={selectPlan}
      />
      <RowGroup>
        <SwitchRow
          icon={ClockAlert}
          label={t('assignments.allowLate')}
          value={allowLateField.value}
          onChange={allowLateField.onChange}
        />
        <MatrixPicker matrixId={matrixField.value} onChange={selectMatrix} />
        {!isGroupFixed && groups.some(({ id }) => id !== groupField.value) && (
          <SelectRow
            title={t('scope.group')}
            icon={Users}
            options={groups.map(({ id, name }) => ({ value: id, label: name }))}
            value={groupField.value}
            onChange={groupField.onChange}
          />
        )}
      </RowGroup>
    </>
  );
}
