import type { Media } from '@kvist/contract/media';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoMosaic } from '../../components/media/PhotoMosaic';
import { RichTextView } from '../../components/richText/RichTextView';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useIsTablet } from '../../hooks/layout';
import type { Attachment } from '../../types/sync';
import { isImage } from '../../utils/attachments';
import type { TextFields } from '../../utils/conflicts';

interface VersionCardProps {
  title: string;
  texts: TextFields;
  attachments: (Media | Attachment)[];
  actionLabel: string;
  onChoose: () => void;
}

export function VersionCard({
  title,
  texts,
  attachments,
  actionLabel,
  onChoose,
}: VersionCardProps): ReactElement {
  const isTablet = useIsTablet();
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
        <PhotoMosaic photos={attachments.filter(isImage)} />
      </View>
      <Button variant="outline" label={actionLabel} onPress={onChoose} />
    </Card>
  );
}
