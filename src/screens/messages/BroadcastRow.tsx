import type { BroadcastSummary } from '@kvist/contract/messages';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxRow } from './InboxRow';
import { IconTile } from '../../components/ui/IconTile';
import { useOpenScreen } from '../../hooks/navigation';

interface BroadcastRowProps {
  broadcast: BroadcastSummary;
  isSelected: boolean;
}

export function BroadcastRow({ broadcast, isSelected }: BroadcastRowProps): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { id, readCount, recipientCount } = broadcast;
  return (
    <InboxRow
      leading={<IconTile icon={Megaphone} tone="warning" />}
      title={t(broadcast.isImportant ? 'broadcasts.importantTitle' : 'broadcasts.title')}
      subject={broadcast.subject}
      preview={t('broadcasts.readCount', { readCount, recipientCount })}
      sentAt={broadcast.createdAt}
      isSelected={isSelected}
      onPress={() => openScreen('Messages', { selectedId: id, isBroadcast: true })}
    />
  );
}
