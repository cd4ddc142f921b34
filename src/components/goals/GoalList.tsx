import type { LinkedGoal } from '@kvist/contract/goals';
import { compact } from 'es-toolkit/array';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement, ReactNode } from 'react';

import { useGoalText } from '../../hooks/goals';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface GoalListProps {
  goals: LinkedGoal[];
  renderAction?: (goal: LinkedGoal) => ReactNode;
}

export function GoalList({ goals, renderAction }: GoalListProps): ReactElement | null {
  const { getAreaName, getGoalLabel } = useGoalText();
  if (goals.length === 0) return null;
  return (
    <RowGroup>
      {goals.map(goal => (
        <ListRow
          key={goal.id}
          title={getGoalLabel(goal)}
          subtitle={compact([getAreaName(goal), goal.section]).join(' · ')}
          leading={<Icon icon={Target} color="primary" size={22} />}
          trailing={renderAction?.(goal)}
        />
      ))}
    </RowGroup>
  );
}
