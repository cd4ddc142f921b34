import { MAX_TEXT_LIST_ITEM_COUNT, MAX_TEXT_LIST_ITEM_LENGTH } from '@kvist/contract/textList';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface TextListFieldProps {
  texts: string[];
  /** `removedIndex` is set when a row was removed, for a caller that keeps an id per row. */
  onChange: (texts: string[], removedIndex?: number) => void;
  /** Each row's label is this followed by its number. */
  itemLabel: string;
  addLabel: string;
  showsBlankErrors?: boolean;
}

/** Edits a list of short texts. */
export function TextListField({
  texts,
  onChange,
  itemLabel,
  addLabel,
  showsBlankErrors = false,
}: TextListFieldProps): ReactElement {
  const { t } = useTranslation();
  const [addedIndex, setAddedIndex] = useState<number>();

  function getErrorMessage(text: string): string | undefined {
    const { length } = text.trim();
    if (length > MAX_TEXT_LIST_ITEM_LENGTH) {
      return t('validation.tooLong', { maximum: MAX_TEXT_LIST_ITEM_LENGTH });
    }
    return showsBlankErrors && length === 0 ? t('validation.required') : undefined;
  }

  function addRow(): void {
    setAddedIndex(texts.length);
    onChange([...texts, '']);
  }

  function editRow(rowIndex: number, newText: string): void {
    onChange(texts.map((text, index) => (index === rowIndex ? newText : text)));
  }

  function removeRow(rowIndex: number): void {
    const remainingTexts = texts.filter((_, index) => index !== rowIndex);
    onChange(remainingTexts, rowIndex);
  }

  return (
    <View className="gap-2">
      {texts.map((text, index) => {
        const label = `${itemLabel} ${index + 1}`;
        return (
          <View key={index} className="flex-row items-start gap-1">
            <TextField
              label={label}
              variant="compact"
              multiline
              submitBehavior="blurAndSubmit"
              autoFocus={index === addedIndex}
              value={text}
              onChangeText={newText => editRow(index, newText)}
              errorMessage={getErrorMessage(text)}
              className="flex-1"
            />
            <IconButton
              icon={X}
              label={`${t('common.remove')}: ${label}`}
              onPress={() => removeRow(index)}
            />
          </View>
        );
      })}
      {texts.length < MAX_TEXT_LIST_ITEM_COUNT && (
        <Button
          variant="text"
          size="small"
          icon={Plus}
          label={addLabel}
          onPress={addRow}
          className="self-start"
        />
      )}
    </View>
  );
}
