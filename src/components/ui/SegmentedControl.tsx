import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" className="flex-row rounded-control bg-border">
      {options.map(option => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={clsx(
            'min-h-11 flex-1 items-center justify-center rounded-control border-[3px] border-border px-1 active:opacity-60',
            option.value === value ? 'bg-surface' : 'bg-border'
          )}
        >
          <AppText variant="label" maxFontSizeMultiplier={1.4} className="text-center">
            {option.label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
