import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PendingRecordCard } from './PendingRecordCard';
import type { PendingRecord } from '../../hooks/syncQueue';

/** The queued records at the top of a list. */
export function PendingRecordList({
  records,
}: {
  records: PendingRecord<unknown>[];
}): ReactElement | null {
  if (records.length === 0) return null;
  return (
    <View className="gap-3 pb-3">
      {records.map(record => (
        <PendingRecordCard key={record.id} record={record} />
      ))}
    </View>
  );
}
