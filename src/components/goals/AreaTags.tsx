import type { LinkedGoal } from '@kvist/contract/goals';
import { uniqBy } from 'es-toolkit/array';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { useGoalText } from '../../hooks/goals';
import type { Tone } from '../../theme/tokens';
import { Tag } from '../ui/Tag';

const TONES: Tone[] = ['success', 'primary', 'accent', 'secondary'];

/** One tag for each area among `goals`. The parent lays them out. */
export function AreaTags({ goals }: { goals: LinkedGoal[] }): ReactElement[] {
  const { getAreaName } = useGoalText();
  return uniqBy(goals, goal => goal.area).map(goal => (
    <Tag
      key={goal.area}
      icon={Target}
      tone={TONES[goal.area.length % TONES.length]}
      label={getAreaName(goal)}
    />
  ));
}
