import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BroadcastList } from './BroadcastList';
import { ThreadList } from './ThreadList';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ChildSwitcher } from '../../components/scope/ChildSwitcher';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { CreateButton } from '../../components/ui/CreateButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useIsTablet } from '../../hooks/layout';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

const VIEWS = ['all', 'unread', 'broadcasts', 'archived'] as const;

export function InboxPane({ selectedId }: { selectedId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { isStaff, group } = useScope();
  const isTablet = useIsTablet();
  const openScreen = useOpenScreen();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const [isCreateSheetOpen, setIsCreateSheetOpen] = useState(false);
  const canWrite = !isStaff || group !== undefined;
  const openThreadEditor = (): void => openScreen('ThreadEditor');
  const openBroadcastEditor = (): void => openScreen('BroadcastEditor');

  return (
    <>
      <ScreenHeader title={t('messages.title')} />
      <ChildSwitcher />
      <View className="px-4 pb-3">
        <SegmentedControl
          value={view}
          onChange={setView}
          options={VIEWS.filter(value => isStaff || value !== 'broadcasts').map(value => ({
            value,
            label: t(`messages.views.${value}`),
          }))}
        />
      </View>
      {view === 'broadcasts' ? (
        <BroadcastList
          selectedId={selectedId}
          onCreate={canWrite ? openBroadcastEditor : undefined}
        />
      ) : (
        <ThreadList
          key={view}
          status={view === 'all' ? undefined : view}
          selectedId={selectedId}
          onCreate={canWrite ? openThreadEditor : undefined}
        />
      )}
      {canWrite && !isTablet && (
        <CreateButton
          label={t('messages.compose')}
          onPress={isStaff ? () => setIsCreateSheetOpen(true) : openThreadEditor}
        />
      )}
      <ActionSheet
        title={t('messages.compose')}
        isOpen={isCreateSheetOpen}
        onClose={() => setIsCreateSheetOpen(false)}
        actions={[
          {
            label: t('messages.newMessage'),
            description: t('messages.newMessageHint'),
            icon: MessageCircle,
            onPress: openThreadEditor,
          },
          {
            label: t('broadcasts.new'),
            description: t('broadcasts.newHint'),
            icon: Megaphone,
            tone: 'warning',
            onPress: openBroadcastEditor,
          },
        ]}
      />
    </>
  );
}
