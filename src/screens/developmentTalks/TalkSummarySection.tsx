import { hasBeenHeld, type DevelopmentTalk } from '@kvist/contract/developmentTalks';
import FilePen from 'lucide-react-native/icons/file-pen';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentSummary } from './useUnsentSummary';
import { PendingRecordCard } from '../../components/sync/PendingRecordCard';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { TextListCard } from '../../components/ui/TextListCard';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

export function TalkSummarySection({ talk }: { talk: DevelopmentTalk }): ReactElement {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const openScreen = useOpenScreen();
  const { hasDraft, pendingRecord } = useUnsentSummary(talk.id);
  const canEdit = isStaff && talk.status !== 'closed';
  const isEmpty = talk.summary === '' && talk.goals.length === 0;
  const openEditor = (): void => openScreen('TalkSummaryEditor', { recordId: talk.id });

  return (
    <Section
      title={t('talks.summary')}
      action={canEdit && !isEmpty ? { label: t('common.edit'), onPress: openEditor } : undefined}
    >
      {pendingRecord && <PendingRecordCard record={pendingRecord} />}
      {hasDraft && <Notice icon={FilePen} message={t('talks.summaryDraftNotice')} />}
      {!hasBeenHeld(talk) && (
        <Notice tone="primary" icon={Lock} message={t('talks.summaryHidden')} />
      )}
      {talk.summary !== '' && (
        <Card className="p-4">
          <AppText selectable>{talk.summary}</AppText>
        </Card>
      )}
      <TextListCard title={t('talks.goals')} icon={Target} tone="success" texts={talk.goals} />
      {isEmpty && canEdit && (
        <Button
          variant={hasBeenHeld(talk) ? 'primary' : 'outline'}
          icon={Pencil}
          label={t('talks.writeSummary')}
          onPress={openEditor}
        />
      )}
      {isEmpty && !canEdit && <AppText color="muted">{t('talks.noSummary')}</AppText>}
    </Section>
  );
}
