import { hasBeenHeld, TALK_STATUSES, type DevelopmentTalk } from '@kvist/contract/developmentTalks';
import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnsentSummary } from './useUnsentSummary';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { useUpdateTalkMutation } from '../../hooks/developmentTalks';
import { useFeedback } from '../../hooks/feedback';
import { useScope } from '../../hooks/scope';
import { getDisplayedStatus } from '../../utils/developmentTalks';

function NextStatusButton({ talk }: { talk: DevelopmentTalk }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const mutation = useUpdateTalkMutation(talk);
  const { hasDraft, pendingRecord } = useUnsentSummary(talk.id);
  const status = hasBeenHeld(talk) ? 'closed' : 'held';
  const isBlocked = status === 'closed' && (hasDraft || pendingRecord !== undefined);

  async function advanceStatus(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`talks.advance.${status}.question`),
      message: t(`talks.advance.${status}.warning`),
      confirmLabel: t(`talks.advance.${status}.confirm`),
    });
    if (!isConfirmed) return;
    // A talk that was held without being scheduled gets the present as its time.
    const scheduledAt = talk.status === 'preparing' ? new Date().toISOString() : undefined;
    mutation.mutate({ status, scheduledAt });
  }

  return (
    <>
      <Button
        variant="outline"
        size="small"
        icon={status === 'held' ? Check : Lock}
        label={t(`talks.advance.${status}.action`)}
        isLoading={mutation.isPending}
        isDisabled={isBlocked}
        onPress={advanceStatus}
      />
      {isBlocked && (
        <AppText variant="small" color="muted">
          {t('talks.closeBlocked')}
        </AppText>
      )}
      <ErrorNotice error={mutation.error} />
    </>
  );
}

export function TalkStatusCard({ talk }: { talk: DevelopmentTalk }): ReactElement {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const currentStatus = getDisplayedStatus(talk);
  const currentIndex = TALK_STATUSES.indexOf(currentStatus);
  return (
    <Card className="gap-3 p-3.5">
      <View
        accessible
        role="img"
        aria-label={t('talks.statusLabel', { status: t(`talks.statuses.${currentStatus}`) })}
        className="flex-row flex-wrap gap-1"
      >
        {TALK_STATUSES.map((status, index) => (
          <View key={status} className="grow gap-1.5">
            <View
              className={clsx(
                'h-1.5 rounded-full',
                index <= currentIndex ? 'bg-primary' : 'bg-border'
              )}
            />
            <AppText
              variant={index === currentIndex ? 'captionStrong' : 'caption'}
              color={index === currentIndex ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {t(`talks.statuses.${status}`)}
            </AppText>
          </View>
        ))}
      </View>
      {isStaff && talk.status !== 'closed' && <NextStatusButton talk={talk} />}
    </Card>
  );
}
