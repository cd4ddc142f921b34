import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadReceiptsSheet } from './ReadReceiptsSheet';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface ReadReceiptsRowProps {
  collectionPath: string;
  record: { id: string; readChildCount?: number; audienceChildCount?: number };
}

/** How many families have read a record. It renders nothing unless the record has an audience count. */
export function ReadReceiptsRow({
  collectionPath,
  record,
}: ReadReceiptsRowProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { id, readChildCount: readCount, audienceChildCount: count } = record;
  if (!count) return null;
  return (
    <Card>
      <ListRow
        title={t('readReceipts.summary', { readCount, count })}
        leading={<IconTile icon={Eye} tone="secondary" />}
        onPress={() => setIsOpen(true)}
      />
      <ReadReceiptsSheet
        recordPath={`${collectionPath}/${id}`}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </Card>
  );
}
