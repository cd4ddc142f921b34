import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const ICONS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  role?: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role = 'radio',
  isChecked,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const icon = ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      trailing={<Icon icon={icon} color={isChecked ? 'primary' : 'muted'} size={24} />}
    />
  );
}
