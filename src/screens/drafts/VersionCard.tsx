import type { Media } from '@kvist/contract/media';
import { clsx } from 'clsx';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoMosaic } from '../../components/media/PhotoMosaic';
import { RecordTexts } from '../../components/sync/RecordTexts';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useFormatters } from '../../hooks/format';
import { useIsTablet } from '../../hooks/layout';
import type { Attachment } from '../../types/attachments';
import { isImage } from '../../utils/attachments';
import type { RecordSettings } from '../../utils/conflictSettings';
import type { TextFields } from '../../utils/conflictTexts';

interface VersionCardProps {
  title: string;
  texts: TextFields;
  settings: RecordSettings;
  attachments: (Media | Attachment)[];
  actionLabel: string;
  onChoose: () => void;
}

export function VersionCard({
  title,
  texts,
  settings,
  attachments,
  actionLabel,
  onChoose,
}: VersionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const isTablet = useIsTablet();
  const { date, occurredOn, startDate, endDate, dueDate, dueAt, goalIds = [] } = settings;
  const details = compact([
    compact([date, occurredOn, startDate, endDate, dueDate, dueAt]).map(formatDay).join(' – '),
    goalIds.length > 0 && `${t('goals.title')}: ${goalIds.length}`,
  ]);
  const captions = compact(attachments.map(attachment => attachment.caption));
  return (
    <Card className={clsx('gap-3 p-4', isTablet && 'flex-1')}>
      <AppText role="heading" variant="label" color="muted">
        {title}
      </AppText>
      <View className="grow gap-3">
        <RecordTexts texts={texts} settings={settings} />
        {details.length > 0 && (
          <AppText variant="small" color="muted">
            {details.join(' · ')}
          </AppText>
        )}
        <PhotoMosaic photos={attachments.filter(isImage)} />
        {captions.length > 0 && (
          <AppText selectable variant="small" color="muted">
            {captions.join(' · ')}
          </AppText>
        )}
      </View>
      <Button variant="outline" label={actionLabel} onPress={onChoose} />
    </Card>
  );
}
