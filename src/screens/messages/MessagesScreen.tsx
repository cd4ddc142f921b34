import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BroadcastDetail } from './BroadcastDetail';
import { InboxPane } from './InboxPane';
import { ThreadDetail } from './ThreadDetail';
import { SplitView } from '../../components/layout/SplitView';
import type { ScreenProps } from '../../types/navigation';

export function MessagesScreen({ route }: ScreenProps<'Messages'>): ReactElement {
  const { t } = useTranslation();
  const { selectedId, isBroadcast } = route.params ?? {};
  const Detail = isBroadcast ? BroadcastDetail : ThreadDetail;
  return (
    <SplitView
      detail={selectedId && <Detail key={selectedId} id={selectedId} />}
      placeholder={{
        icon: MessageCircle,
        title: t('messages.select'),
        message: t('messages.selectHint'),
      }}
    >
      <InboxPane selectedId={selectedId} />
    </SplitView>
  );
}
