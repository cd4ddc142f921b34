import type { ReadReceipt } from '@kvist/contract/readReceipts';
import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/format';
import { useReadReceiptsQuery } from '../../hooks/readReceipts';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryFallback';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Sheet, type SheetControlProps } from '../ui/Sheet';

function ReceiptSection({
  title,
  receipts,
}: {
  title: string;
  receipts: ReadReceipt[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  if (receipts.length === 0) return null;
  return (
    <Section title={`${title} (${receipts.length})`}>
      <RowGroup>
        {receipts.map(({ childId, childName, guardians }) => (
          <ListRow key={childId} title={childName} leading={<Avatar name={childName} />}>
            {guardians.map(({ id, displayName, readAt }) => (
              <AppText key={id} variant="small" color="muted">
                {displayName} · {readAt ? formatDayAndTime(readAt) : t('readReceipts.notRead')}
              </AppText>
            ))}
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

function ReceiptSections({ recordPath }: { recordPath: string }): ReactElement {
  const { t } = useTranslation();
  const query = useReadReceiptsQuery(recordPath);
  if (!query.data) return <QueryFallback query={query} />;
  const [read, unread] = partition(query.data, ({ guardians }) =>
    guardians.some(({ readAt }) => readAt)
  );
  return (
    <>
      <ReceiptSection title={t('readReceipts.notRead')} receipts={unread} />
      <ReceiptSection title={t('readReceipts.read')} receipts={read} />
    </>
  );
}

export function ReadReceiptsSheet({
  recordPath,
  ...sheetProps
}: SheetControlProps & { recordPath: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('readReceipts.title')} {...sheetProps}>
      <ReceiptSections recordPath={recordPath} />
    </Sheet>
  );
}
