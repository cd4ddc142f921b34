import type { Plan, PlanLink } from '@kvist/contract/plans';
import { difference, union } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { PlanPicker } from './PlanPicker';

interface PlanFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  groupId?: string;
  savedLink: PlanLink | undefined;
}

/** Selects the form's `planId`, and replaces the previous plan's goals with the new plan's. */
export function PlanField<Values extends { planId?: string | null; goalIds: string[] }>({
  control,
  ...pickerProps
}: PlanFieldProps<Values>): ReactElement {
  const { field: planField } = useController({ control, name: 'planId' as Path<Values> });
  const { field: goalsField } = useController({ control, name: 'goalIds' as Path<Values> });

  function selectPlan(plan: Plan | undefined, previousPlan: Plan | undefined): void {
    const ownGoalIds = difference(
      goalsField.value as Values['goalIds'],
      previousPlan?.goalIds ?? []
    );
    planField.onChange(plan?.id ?? null);
    goalsField.onChange(union(ownGoalIds, plan?.goalIds ?? []));
  }

  return (
    <PlanPicker
      {...pickerProps}
      planId={planField.value as Values['planId']}
      onChange={selectPlan}
    />
  );
}
