import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { useOpenScreen } from '../../hooks/navigation';
import { usePlansQuery } from '../../hooks/plans';

interface ActivityPlanSheetProps {
  groupId: string;
  /** The new activity's date. The sheet is closed without one. */
  date: string | undefined;
  onClose: () => void;
}

/** Asks which plan a new activity belongs to, and opens its editor. */
export function ActivityPlanSheet({
  groupId,
  date,
  onClose,
}: ActivityPlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const plans = usePlansQuery({ groupId }).data ?? [];

  function createPlan(): void {
    onClose();
    openScreen('PlanEditor');
  }

  return (
    <OptionSheet
      title={t('planActivities.choosePlan')}
      options={plans
        .filter(plan => date && plan.endDate >= date)
        .map(({ id, title }) => ({ value: id, label: title }))}
      value={undefined}
      onChange={planId => openScreen('PlanActivityEditor', { planId, groupId, date })}
      isOpen={date !== undefined}
      onClose={onClose}
    >
      <Button variant="outline" icon={Plus} label={t('plans.new')} onPress={createPlan} />
    </OptionSheet>
  );
}
