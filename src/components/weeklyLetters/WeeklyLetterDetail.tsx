import { isRichTextEmpty } from '@kvist/contract/richText';
import type { WeeklyLetter } from '@kvist/contract/weeklyLetters';
import { compact } from 'es-toolkit/array';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeeklyLetterPrintButton } from './WeeklyLetterPrintButton';
import { useFormatters } from '../../hooks/format';
import { useOpenScreen } from '../../hooks/navigation';
import { useMarkRead } from '../../hooks/readReceipts';
import { useUserRuntime } from '../../hooks/runtime';
import { useWeekFormatters } from '../../hooks/weekFormat';
import { useWeeklyLetterQuery, WEEKLY_LETTERS_PATH } from '../../hooks/weeklyLetters';
import { GroupMaterialMenu } from '../groupMaterial/GroupMaterialMenu';
import { DetailHeader } from '../layout/DetailHeader';
import { ScrollContent } from '../layout/ScrollContent';
import { MediaGallery } from '../media/MediaGallery';
import { ReadReceiptsRow } from '../people/ReadReceiptsRow';
import { RichTextView } from '../richText/RichTextView';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { QueryFallback } from '../ui/QueryFallback';
import { TextListCard } from '../ui/TextListCard';

function UnpublishedNotice({ letter }: { letter: WeeklyLetter }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const openScreen = useOpenScreen();
  const { id, publishedAt } = letter;
  const message = publishedAt
    ? t('weeklyLetters.scheduledNotice', { time: formatDayAndTime(publishedAt) })
    : t('weeklyLetters.draftNotice');
  return (
    <Notice tone="primary" icon={publishedAt ? Clock : Lock} message={message}>
      <Button
        variant="outline"
        size="small"
        label={t('weeklyLetters.continueWriting')}
        onPress={() => openScreen('WeeklyLetterEditor', { recordId: id })}
      />
    </Notice>
  );
}

function WeeklyLetterContent({ letter }: { letter: WeeklyLetter }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { id, isUnread, title, body, authorName, groupName, editedAt } = letter;
  const visibleSince = letter.isScheduled ? null : letter.publishedAt;
  const byline = compact([
    authorName,
    groupName,
    visibleSince && formatDayAndTime(visibleSince),
    editedAt && t('common.edited'),
  ]);
  useMarkRead(`${WEEKLY_LETTERS_PATH}/${id}`, isUnread);

  return (
    <>
      {!visibleSince && <UnpublishedNotice letter={letter} />}
      <TextListCard
        title={t('weeklyLetters.reminders')}
        icon={Pin}
        tone="warning"
        texts={letter.reminders}
      />
      <Card className="gap-3 p-4">
        {title ? (
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        ) : null}
        {!isRichTextEmpty(body) && <RichTextView document={body} />}
        <AppText variant="small" color="muted">
          {byline.join(' · ')}
        </AppText>
      </Card>
      <MediaGallery media={letter.media} />
      <ReadReceiptsRow collectionPath={WEEKLY_LETTERS_PATH} record={letter} />
    </>
  );
}

export function WeeklyLetterDetail({ letterId }: { letterId: string }): ReactElement {
  const { t } = useTranslation();
  const { cache } = useUserRuntime();
  const { formatWeek, formatWeekDates } = useWeekFormatters();
  const query = useWeeklyLetterQuery(letterId);
  const letter = query.data;
  const title = letter ? formatWeek(letter.weekStartDate) : t('draftKinds.weeklyLetter');
  return (
    <>
      <DetailHeader title={title} subtitle={letter && formatWeekDates(letter.weekStartDate)}>
        {letter && (
          <>
            <WeeklyLetterPrintButton letterId={letterId} />
            <GroupMaterialMenu kind="weeklyLetters" recordId={letterId} title={title} />
          </>
        )}
      </DetailHeader>
      <ScrollContent onRefresh={cache.invalidatePaths}>
        {letter ? <WeeklyLetterContent letter={letter} /> : <QueryFallback query={query} />}
      </ScrollContent>
    </>
  );
}
