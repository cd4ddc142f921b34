import type { Plan, PlanLink } from '@kvist/contract/plans';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlansQuery } from '../../hooks/plans';
import { getPlanPhase, sortPlansByPhase } from '../../utils/plans';
import { Card } from '../ui/Card';
import type { Option } from '../ui/OptionSheet';
import { SelectRow } from '../ui/SelectRow';

const NO_PLAN = '';

interface PlanPickerProps {
  /** The active group by default. */
  groupId?: string;
  planId: string | null | undefined;
  /** The saved record's link, whose plan may be missing from the loaded list. */
  savedLink: PlanLink | undefined;
  onChange: (plan: Plan | undefined, previousPlan: Plan | undefined) => void;
}

/** Selects one of the group's plans or none. It is hidden when there is nothing to select. */
export function PlanPicker({
  groupId,
  planId,
  savedLink,
  onChange,
}: PlanPickerProps): ReactElement | null {
  const { t } = useTranslation();
  const groupPlans = sortPlansByPhase(usePlansQuery(groupId ? { groupId } : {}).data ?? []);
  if (groupPlans.length === 0 && !planId) return null;

  const selectedPlan = groupPlans.find(({ id }) => id === planId);
  const options: Option<string>[] = groupPlans.map(plan => ({
    value: plan.id,
    label: plan.title,
    description: t(`plans.phases.${getPlanPhase(plan)}`),
  }));
  if (planId && !selectedPlan) {
    options.push({ value: planId, label: savedLink?.planTitle ?? t('plans.linked') });
  }

  function selectPlan(selectedId: string): void {
    if (selectedId !== planId)
      onChange(
        groupPlans.find(({ id }) => id === selectedId),
        selectedPlan
      );
  }

  return (
    <Card>
      <SelectRow
        title={t('draftKinds.plan')}
        icon={ClipboardList}
        options={[{ value: NO_PLAN, label: t('plans.none') }, ...options]}
        value={planId ?? NO_PLAN}
        onChange={selectPlan}
      />
    </Card>
  );
}
