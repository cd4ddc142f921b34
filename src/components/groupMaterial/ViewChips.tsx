import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import type { Option } from '../ui/OptionSheet';

interface ViewChipsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The filter above a list. */
export function ViewChips<Value extends string>({
  options,
  value,
  onChange,
}: ViewChipsProps<Value>): ReactElement {
  return (
    <View className="px-4 pb-3">
      <ChipRow>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
