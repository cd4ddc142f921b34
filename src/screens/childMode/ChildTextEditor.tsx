import { MAX_LOG_NOTE_LENGTH } from '@kvist/contract/learningLog';
import { createRichText, extractPlainText, isRichTextEmpty } from '@kvist/contract/richText';
import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { ChildButton } from './ChildButton';
import { useChildEntryEditor, type ChildEditorProps } from './useChildEntryEditor';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useThemeColors } from '../../hooks/layout';

/** The buttons are above the field, where the keyboard cannot cover them. */
export function ChildTextEditor(props: ChildEditorProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { editor, submitEntry } = useChildEntryEditor('text', props);
  const { field } = useController({ control: editor.form.control, name: 'body' });
  return (
    <>
      <View className="w-full max-w-[820px] flex-row justify-between self-center p-4">
        <ChildButton icon={House} tone="accent" label={t('common.back')} onPress={props.onClose} />
        <ChildButton
          icon={Check}
          tone="success"
          label={t('common.save')}
          isDisabled={isRichTextEmpty(field.value)}
          onPress={submitEntry}
          className="w-40"
        />
      </View>
      <ScrollContent>
        <TextInput
          aria-label={t('childMode.text')}
          autoFocus
          multiline
          // The selection menu offers Share and Look Up, which lead out of the app.
          contextMenuHidden
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_LOG_NOTE_LENGTH}
          placeholder="ABC"
          placeholderTextColor={colors.muted}
          textAlignVertical="top"
          value={extractPlainText(field.value)}
          onChangeText={text => field.onChange(createRichText(text))}
          className="min-h-52 rounded-[28px] bg-surface p-5 font-inter-bold text-[36px] text-text outline-none"
        />
      </ScrollContent>
    </>
  );
}
