import { useIsFocused, useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { DraftEditorBase } from '../../hooks/draftEditor';
import { useFeedback } from '../../hooks/feedback';
import { useAndroidBack } from '../../hooks/navigation';
import { useUserRuntime } from '../../hooks/runtime';
import { ScrollContent } from '../layout/ScrollContent';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface EditorScreenProps {
  editor: DraftEditorBase;
  title: string;
  headerAction?: ReactNode;
  /** The buttons that stay above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
  /** Runs when the editor is closed with changes. Resolves to true if it has left the screen. */
  onCloseWithChanges?: () => Promise<boolean>;
}

/** The frame of every full-screen editor. Closing it keeps the draft. */
export function EditorScreen({
  editor,
  title,
  headerAction,
  footer,
  children,
  onCloseWithChanges,
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { preferencesStore, sync } = useUserRuntime();
  const { showSuccess, confirm } = useFeedback();
  const { bottom } = useSafeAreaInsets();
  const saveStatus = useStore(editor.store, state => state.saveStatus);
  const { recordId } = editor;
  const isUnchosenVersion = useStore(sync.drafts.store, ({ items }) =>
    items.some(draft => draft.id === recordId && draft.isUnchosenVersion)
  );

  useEffect(() => {
    if (isFocused) preferencesStore.setState({ openDraftId: recordId });
  }, [isFocused, preferencesStore, recordId]);

  async function closeEditor(): Promise<void> {
    if (!(await editor.flushFields())) return;
    if (saveStatus === 'saved' && !isUnchosenVersion && (await onCloseWithChanges?.())) return;
    if (saveStatus === 'saved') showSuccess(t('drafts.keptToast'));
    const canClose =
      saveStatus !== 'failed' ||
      (await confirm({
        title: t('drafts.closeUnsavedQuestion'),
        message: t('drafts.closeUnsavedWarning'),
        confirmLabel: t('common.close'),
        isDestructive: true,
      }));
    // Close can be tapped again while the first tap waits for a file.
    if (canClose && navigation.isFocused()) navigation.goBack();
  }
  useAndroidBack(closeEditor);

  async function discardDraft(): Promise<void> {
    await editor.discard();
    navigation.goBack();
  }

  return (
    <View className="flex-1">
      <View className="min-h-16 w-full max-w-[820px] flex-row items-center gap-2 self-center px-3 py-2">
        <View className="min-w-16 items-start">
          <Button variant="text" label={t('common.close')} onPress={closeEditor} />
        </View>
        <View className="flex-1 items-center">
          <AppText
            role="heading"
            variant="strong"
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {title}
          </AppText>
          {saveStatus !== 'unchanged' && (
            <AppText
              variant="caption"
              color={saveStatus === 'failed' ? 'danger' : 'muted'}
              maxFontSizeMultiplier={1.5}
            >
              {t(`drafts.saveStatus.${saveStatus}`)}
            </AppText>
          )}
        </View>
        <View className="min-w-16 items-end">{headerAction}</View>
      </View>
      <ScrollContent>
        {isUnchosenVersion && (
          <Notice icon={Info} message={t('conflict.unchosenVersion')}>
            <Button
              variant="outline"
              size="small"
              label={t('drafts.discard')}
              onPress={discardDraft}
            />
          </Notice>
        )}
        {children}
      </ScrollContent>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View className="border-t border-border bg-surface" style={{ paddingBottom: bottom }}>
          <View className="w-full max-w-[820px] flex-row flex-wrap gap-3 self-center px-4 py-3">
            {footer}
          </View>
        </View>
      </KeyboardStickyView>
    </View>
  );
}
