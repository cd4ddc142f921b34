import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BroadcastRow } from './BroadcastRow';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import { QueryList } from '../../components/ui/QueryList';
import { useBroadcastsQuery } from '../../hooks/broadcasts';
import { usePendingRecords } from '../../hooks/syncQueue';
import { mergePendingRecords } from '../../utils/pendingRecords';

interface BroadcastListProps {
  selectedId: string | undefined;
  /** Undefined for staff without a group. */
  onCreate: (() => void) | undefined;
}

export function BroadcastList({ selectedId, onCreate }: BroadcastListProps): ReactElement {
  const { t } = useTranslation();
  const query = useBroadcastsQuery();
  const { items, pending } = mergePendingRecords(query.data, usePendingRecords('broadcast'));
  const emptyState = {
    icon: Megaphone,
    title: t('broadcasts.empty'),
    message: t('broadcasts.privacyHint'),
    action: onCreate && { label: t('broadcasts.new'), icon: Plus, onPress: onCreate },
  };

  return (
    <QueryList
      query={query}
      items={items}
      renderItem={item => <BroadcastRow broadcast={item} isSelected={item.id === selectedId} />}
      header={<PendingRecordList records={pending} />}
      emptyState={pending.length === 0 ? emptyState : undefined}
    />
  );
}
