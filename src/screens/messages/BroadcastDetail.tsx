import type { Broadcast } from '@kvist/contract/messages';
import { compact } from 'es-toolkit/array';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BroadcastRecipients } from './BroadcastRecipients';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MediaGallery } from '../../components/media/MediaGallery';
import { LinkifiedText } from '../../components/richText/LinkifiedText';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { MenuButton } from '../../components/ui/MenuButton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useBroadcastQuery, useWithdrawBroadcastMutation } from '../../hooks/broadcasts';
import { useFeedback } from '../../hooks/feedback';
import { useFormatters } from '../../hooks/format';
import { useSelectId } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

function BroadcastHeader({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const { t } = useTranslation();
  const { user } = useScope();
  const { confirm } = useFeedback();
  const { formatList } = useFormatters();
  const selectId = useSelectId();
  const withdrawMutation = useWithdrawBroadcastMutation();
  const kindLabel = t(broadcast.isImportant ? 'broadcasts.importantTitle' : 'broadcasts.title');

  async function withdrawBroadcast(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('broadcasts.withdrawQuestion'),
      message: t('broadcasts.withdrawWarning'),
      confirmLabel: t('messages.withdraw'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    selectId(undefined);
    withdrawMutation.mutate(broadcast.id);
  }

  return (
    <DetailHeader
      title={broadcast.subject}
      subtitle={`${kindLabel} · ${formatList(broadcast.groupNames)}`}
    >
      <MenuButton
        variant="surface"
        title={broadcast.subject}
        actions={[
          broadcast.authorId === user.id && {
            label: t('messages.withdraw'),
            icon: Undo2,
            tone: 'danger',
            onPress: withdrawBroadcast,
          },
        ]}
      />
    </DetailHeader>
  );
}

export function BroadcastDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const query = useBroadcastQuery(id);
  const broadcast = query.data;

  return (
    <>
      {broadcast ? (
        <BroadcastHeader broadcast={broadcast} />
      ) : (
        <DetailHeader title={t('broadcasts.title')} />
      )}
      <ScrollContent onRefresh={query.refetch}>
        {broadcast ? (
          <>
            <Card className="gap-2 p-3.5">
              <AppText variant="small" color="muted">
                {compact([broadcast.authorName, formatDayAndTime(broadcast.createdAt)]).join(' · ')}
              </AppText>
              <LinkifiedText text={broadcast.body} />
              <MediaGallery media={broadcast.media} />
            </Card>
            <BroadcastRecipients broadcast={broadcast} />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </>
  );
}
