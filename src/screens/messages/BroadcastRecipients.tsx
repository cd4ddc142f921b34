import type { Broadcast, BroadcastRecipient } from '@kvist/contract/messages';
import { compact } from 'es-toolkit/array';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { Tag } from '../../components/ui/Tag';
import { useRemindRecipientsMutation } from '../../hooks/broadcasts';
import { useFormatters } from '../../hooks/format';
import { useOpenLink } from '../../hooks/navigation';

const STATUSES = ['unread', 'unconfirmed', 'read'] as const;

function RecipientRow({ recipient }: { recipient: BroadcastRecipient }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const openLink = useOpenLink();
  const { displayName, childName, remindedAt, hasReply, threadId, canReadThread } = recipient;
  const reminder = remindedAt && t('broadcasts.remindedAt', { time: formatDayAndTime(remindedAt) });
  return (
    <ListRow
      title={displayName}
      subtitle={compact([childName, reminder]).join(' · ')}
      leading={<Avatar name={displayName} />}
      trailing={hasReply ? <Tag tone="primary" label={t('broadcasts.hasReply')} /> : undefined}
      onPress={canReadThread ? () => openLink('Messages', { selectedId: threadId }) : undefined}
    />
  );
}

export function BroadcastRecipients({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const { t } = useTranslation();
  const remindMutation = useRemindRecipientsMutation();
  const { id, recipients, readCount, recipientCount, isImportant } = broadcast;
  const pendingCount = recipients.filter(({ status }) => status !== 'read').length;
  const progressLabel = t('broadcasts.readCount', { readCount, recipientCount });

  function renderSection(status: BroadcastRecipient['status']): ReactElement | null {
    const sectionRecipients = recipients.filter(recipient => recipient.status === status);
    if (sectionRecipients.length === 0) return null;
    const title = t(
      `broadcasts.statuses.${isImportant && status === 'read' ? 'confirmed' : status}`
    );
    return (
      <Section key={status} title={`${title} (${sectionRecipients.length})`}>
        <RowGroup>
          {sectionRecipients.map(recipient => (
            <RecipientRow key={recipient.id} recipient={recipient} />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <>
      <Card className="gap-3 p-3.5">
        <AppText variant="strong">{progressLabel}</AppText>
        <ProgressBar label={progressLabel} fraction={readCount / Math.max(recipientCount, 1)} />
        {pendingCount > 0 && (
          <Button
            icon={BellRing}
            label={t('broadcasts.remind', { count: pendingCount })}
            isLoading={remindMutation.isPending}
            onPress={() => remindMutation.mutate(id)}
          />
        )}
      </Card>
      {STATUSES.map(renderSection)}
    </>
  );
}
