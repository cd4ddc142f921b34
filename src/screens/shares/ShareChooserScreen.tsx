import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AssignmentStep } from './AssignmentStep';
import { ChildStep } from './ChildStep';
import { SharedItemsPreview } from './SharedItemsPreview';
import { TargetList, type ChooserStep } from './TargetList';
import { ThreadStep } from './ThreadStep';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ScopeSwitcher } from '../../components/scope/ScopeSwitcher';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { useFeedback } from '../../hooks/feedback';
import { useIsForeground } from '../../hooks/foreground';
import { useAndroidBack } from '../../hooks/navigation';
import { useAppRuntime, useUserRuntime } from '../../hooks/runtime';
import { useSharedItems } from '../../hooks/shares';
import { deleteUnusedFiles } from '../../services/sync/localFiles';

const STEP_COMPONENTS = { child: ChildStep, assignment: AssignmentStep, thread: ThreadStep };

export function ShareChooserScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { confirm } = useFeedback();
  const { shareInbox } = useAppRuntime();
  const { session, sync } = useUserRuntime();
  const isForeground = useIsForeground();
  const isImporting = useStore(shareInbox.store, state => state.isImporting);
  const items = useSharedItems();
  const [step, setStep] = useState<ChooserStep>();
  const hasContent = items.some(item => !item.rejectedFile);
  const userId = session.user.id;

  // An earlier target remains set if its editor could not load, as when offline.
  useEffect(() => shareInbox.store.setState({ target: null }), [shareInbox]);
  useEffect(() => {
    if (!isForeground) return;
    for (const item of shareInbox.items.listItems()) {
      if (item.userId === null) void shareInbox.items.saveItem({ ...item, userId });
    }
  }, [shareInbox, userId, isForeground, items.length]);

  async function discardItems(): Promise<void> {
    if (isImporting) return;
    const isConfirmed =
      !hasContent ||
      (await confirm({
        title: t('shares.discardQuestion'),
        message: t('shares.discardWarning'),
        confirmLabel: t('drafts.discard'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    navigation.goBack();
    await Promise.all(items.map(item => shareInbox.items.removeItem(item.id)));
    await deleteUnusedFiles(sync, compact(items.map(item => item.attachment)));
  }
  const closeStep = (): void => setStep(undefined);
  useAndroidBack(step ? closeStep : discardItems);

  if (step && !isImporting) {
    const Step = STEP_COMPONENTS[step];
    return (
      <View className="w-full max-w-[820px] flex-1 self-center" style={{ paddingBottom: bottom }}>
        <HeaderBar title={t(`shares.steps.${step}`)} onBack={closeStep} />
        <Step />
      </View>
    );
  }
  return (
    <View className="w-full max-w-[820px] flex-1 self-center" style={{ paddingBottom: bottom }}>
      <View className="flex-row items-end gap-3 px-4 pb-3">
        <View className="flex-1 items-start">
          <ScopeSwitcher />
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.5}>
            {t('shares.title')}
          </AppText>
        </View>
        <IconButton
          icon={X}
          variant="surface"
          label={t('common.close')}
          isDisabled={isImporting}
          onPress={discardItems}
        />
      </View>
      <ScrollContent>
        <SharedItemsPreview items={items} />
        {isImporting && <Notice tone="primary" icon={Hourglass} message={t('shares.importing')} />}
        {!isImporting && hasContent && <TargetList onOpenStep={setStep} />}
        {!isImporting && !hasContent && (
          <AppText color="muted">{t('shares.supportedTypes')}</AppText>
        )}
      </ScrollContent>
    </View>
  );
}
