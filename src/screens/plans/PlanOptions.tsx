import type { LinkedGoal } from '@kvist/contract/goals';
import type { PlanForm } from '@kvist/contract/plans';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from './DateField';
import { MatrixPicker } from '../../components/assessments/MatrixPicker';
import { GoalField } from '../../components/goals/GoalField';
import { RowGroup } from '../../components/ui/RowGroup';
import { useScope } from '../../hooks/scope';

interface PlanOptionsProps {
  form: UseFormReturn<PlanForm>;
  linkedGoals: LinkedGoal[] | undefined;
}

/** The editor's fields under the text: period, matrix and goals. */
export function PlanOptions({
  form: { control, trigger },
  linkedGoals,
}: PlanOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { school } = useScope();
  const { field: goalIdsField } = useController({ control, name: 'goalIds' });
  const { field: matrixField } = useController({ control, name: 'matrixId' });
  const validatePeriod = (): void => void trigger('endDate');
  return (
    <>
      <RowGroup>
        <DateField
          control={control}
          name="startDate"
          title={t('plans.startDate')}
          onChanged={validatePeriod}
        />
        <DateField
          control={control}
          name="endDate"
          title={t('plans.endDate')}
          onChanged={validatePeriod}
        />
        {school.kind === 'school' && (
          <MatrixPicker
            matrixId={matrixField.value}
            onChange={matrix => matrixField.onChange(matrix?.id ?? null)}
          />
        )}
      </RowGroup>
      <GoalField
        selectedIds={goalIdsField.value}
        onChange={goalIdsField.onChange}
        linkedGoals={linkedGoals}
      />
    </>
  );
}
