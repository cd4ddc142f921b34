import type { LogEntry } from '@kvist/contract/learningLog';
import { extractPlainText } from '@kvist/contract/richText';
import { clsx } from 'clsx';
import { partition, compact } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ChildQuote, StaffNote } from './LogEntryNotes';
import { LogEntryTags } from './LogEntryTags';
import { useFormatters } from '../../hooks/format';
import { isImage } from '../../utils/attachments';
import { DocumentIcon } from '../documents/DocumentIcon';
import { PhotoMosaic } from '../media/PhotoMosaic';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';

const MAX_EXCERPT_LENGTH = 400;

interface LogEntryCardProps {
  entry: LogEntry;
  onPress?: () => void;
  /** Puts the photos beside the text. */
  isWide?: boolean;
  isSelected?: boolean;
  /** Buttons, shown under the entry. */
  children?: ReactNode;
}

function LatestComment({ authorName, body }: NonNullable<LogEntry['latestComment']>): ReactElement {
  return (
    <View className="mt-auto flex-row gap-2.5 pt-1">
      <Avatar name={authorName ?? ''} size="small" />
      <View className="flex-1">
        <AppText variant="label">{authorName}</AppText>
        <AppText variant="small" numberOfLines={2}>
          {body}
        </AppText>
      </View>
    </View>
  );
}

export function LogEntryCard({
  entry,
  onPress,
  isWide = false,
  isSelected,
  children,
}: LogEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const [photos, documents] = partition(entry.media, isImage);
  const excerpt = extractPlainText(entry.body).trim().slice(0, MAX_EXCERPT_LENGTH);
  const details = compact([
    entry.authorName,
    formatDay(entry.occurredOn),
    documents.length > 0 && t('media.fileCount', { count: documents.length }),
    entry.commentCount > 1 && t('comments.count', { count: entry.commentCount }),
  ]);

  return (
    <Card isSelected={isSelected}>
      <Pressable
        role={onPress && 'button'}
        disabled={!onPress}
        onPress={onPress}
        className={clsx('gap-3.5 p-3.5 active:opacity-70', isWide && 'flex-row')}
      >
        {photos.length > 0 && (
          <View className={clsx(isWide && 'w-[44%]')}>
            <PhotoMosaic photos={photos} />
          </View>
        )}
        <View className={clsx('gap-2.5', isWide && 'flex-1')}>
          <View>
            {entry.title ? <AppText variant="heading">{entry.title}</AppText> : null}
            <AppText variant="caption" color="muted">
              {details.join(' · ')}
            </AppText>
          </View>
          {excerpt ? <AppText numberOfLines={4}>{excerpt}</AppText> : null}
          {entry.perChildNote ? <AppText numberOfLines={3}>{entry.perChildNote}</AppText> : null}
          {documents.length > 0 && !entry.title && !excerpt && (
            <View className="flex-row items-center gap-3">
              <DocumentIcon {...documents[0]} />
              <AppText variant="strong" numberOfLines={2} className="flex-1">
                {documents[0].fileName}
              </AppText>
            </View>
          )}
          <ChildQuote text={entry.childQuote} numberOfLines={4} />
          <LogEntryTags entry={entry} />
          <StaffNote text={entry.staffNote} numberOfLines={3} />
          {entry.latestComment && <LatestComment {...entry.latestComment} />}
        </View>
      </Pressable>
      {children ? <View className="px-3.5 pb-3.5">{children}</View> : null}
    </Card>
  );
}
