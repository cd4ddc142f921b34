import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { ChoiceRow } from './ChoiceRow';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetControlProps } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> extends SheetControlProps {
  title: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Shown under the options. */
  children?: ReactNode;
}

export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();

  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      {options.length === 0 ? (
        <AppText color="muted" className="py-4 text-center">
          {t('common.noOptions')}
        </AppText>
      ) : (
        <RowGroup>
          {options.map(option => (
            <ChoiceRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              isChecked={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </RowGroup>
      )}
      {children}
    </Sheet>
  );
}
