import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Toggle, type ToggleProps } from './Toggle';

interface SwitchRowProps extends ToggleProps {
  description?: string;
  icon?: LucideIcon;
}

export function SwitchRow({ description, icon, ...toggleProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={toggleProps.label}
      subtitle={description}
      leading={icon && <Icon icon={icon} size={22} />}
      trailing={<Toggle {...toggleProps} />}
    />
  );
}
