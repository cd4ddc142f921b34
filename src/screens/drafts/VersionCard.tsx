import type { Media } from '@kvist/contract/media';
import { clsx } from 'clsx';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoMosaic } from '../../components/media/PhotoMosaic';
import { RichTextView } from '../../components/richText/RichTextView';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useFormatters } from '../../hooks/format';
import { useIsTablet } from '../../hooks/layout';
import type { Attachment } from '../../types/sync';
import { isImage } from '../../utils/attachments';
import type { RecordSettings, TextFields } from '../../utils/conflicts';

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
  settings: { date, startDate, endDate, goalIds = [] },
  attachments,
  actionLabel,
  onChoose,
}: VersionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const isTablet = useIsTablet();
  const details = compact([
    compact([date, startDate, endDate]).map(formatDay).join(' – '),
    goalIds.length > 0 && `${t('goals.title')}: ${goalIds.length}`,
  ]);
  return (
    <Card className={clsx('gap-3 p-4', isTablet && 'flex-1')}>
      <AppText role="heading" variant="label" color="muted">
        {title}
      </AppText>
      <View className="grow gap-3">
        {Object.entries(texts).map(([name, text]) =>
          typeof text === 'string' ? (
            <AppText key={name} selectable variant={name === 'title' ? 'heading' : 'body'}>
              {text}
            </AppText>
          ) : (
            <RichTextView key={name} document={text} />
          )
        )}
        {details.length > 0 && (
          <AppText variant="small" color="muted">
            {details.join(' · ')}
          </AppText>
        )}
        <PhotoMosaic photos={attachments.filter(isImage)} />
      </View>
      <Button variant="outline" label={actionLabel} onPress={onChoose} />
    </Card>
  );
}
