import { MAX_GOALS_PER_RECORD, type LinkedGoal } from '@kvist/contract/goals';
import { uniqBy, without } from 'es-toolkit/array';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalList } from './GoalList';
import { GoalPicker } from './GoalPicker';
import { useGoalsQuery, useGoalText } from '../../hooks/goals';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';
import { QueryFallback } from '../ui/QueryFallback';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

interface GoalFieldProps {
  selectedIds: string[];
  onChange: (goalIds: string[]) => void;
  /** The goals of the record being edited, which can include archived ones. */
  linkedGoals?: LinkedGoal[];
}

/** An editor's chosen goals, and the sheet that picks them. */
export function GoalField({
  selectedIds,
  onChange,
  linkedGoals = [],
}: GoalFieldProps): ReactElement {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const { getGoalLabel } = useGoalText();
  const openScreen = useOpenScreen();
  const query = useGoalsQuery();
  const [isOpen, setIsOpen] = useState(false);
  const knownGoals = uniqBy([...(query.data ?? []), ...linkedGoals], goal => goal.id);
  const selectedGoals = knownGoals.filter(goal => selectedIds.includes(goal.id));

  function openGoalEditor(): void {
    setIsOpen(false);
    openScreen('GoalEditor');
  }

  return (
    <Section
      title={t('goals.title')}
      action={{ label: t('goals.choose'), onPress: () => setIsOpen(true) }}
    >
      {selectedIds.length === 0 && (
        <AppText variant="small" color="muted">
          {t('goals.noneSelected')}
        </AppText>
      )}
      {selectedIds.length > MAX_GOALS_PER_RECORD && (
        <FieldError message={t('goals.limit', { maximum: MAX_GOALS_PER_RECORD })} />
      )}
      <GoalList
        goals={selectedGoals}
        renderAction={goal => (
          <IconButton
            icon={X}
            label={t('goals.delete', { label: getGoalLabel(goal) })}
            onPress={() => onChange(without(selectedIds, goal.id))}
          />
        )}
      />
      <Sheet
        title={t('goals.title')}
        layout="list"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            {isStaff && (
              <Button
                variant="text"
                size="small"
                icon={Plus}
                label={t('goals.add')}
                onPress={openGoalEditor}
              />
            )}
            <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
          </>
        }
      >
        {query.data ? (
          <GoalPicker
            goals={query.data}
            selectedIds={selectedGoals.map(goal => goal.id)}
            onChange={onChange}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Sheet>
    </Section>
  );
}
