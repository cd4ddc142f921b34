import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { OptionSheet, type Option } from './OptionSheet';

interface SelectRowProps<Value> {
  title: string;
  icon: LucideIcon;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet with the others. */
export function SelectRow<Value extends string>({
  icon,
  ...sheetProps
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <ListRow
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        leading={<Icon icon={icon} size={22} />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
