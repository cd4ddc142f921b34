import type { SubmissionDetail } from '@kvist/contract/submissions';
import FileText from 'lucide-react-native/icons/file-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaGallery } from '../../components/media/MediaGallery';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { Notice } from '../../components/ui/Notice';
import { useFormatters } from '../../hooks/format';

/** The latest submitted version, with a choice of the earlier ones. */
export function SubmittedVersions({
  submission: { versions, events },
}: {
  submission: SubmissionDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const [selectedId, setSelectedId] = useState<string>();
  if (versions.length === 0) return null;
  const version = versions.find(({ id }) => id === selectedId) ?? versions[0];
  const { text, media, submittedAt, late, isOnPaper } = version;
  const returnEvent = events
    .filter(({ type, createdAt }) => type === 'returned' && createdAt >= submittedAt)
    .pop();

  return (
    <>
      {versions.length > 1 && (
        <ChipRow>
          {versions.map(({ id }, index) => (
            <Chip
              key={id}
              label={t('submissions.version', { number: versions.length - index })}
              isSelected={id === version.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </ChipRow>
      )}
      <Card className="gap-2.5 p-3.5">
        <AppText variant="captionStrong" color={late ? 'danger' : 'muted'}>
          {t(late ? 'submissions.submittedLate' : 'submissions.submittedAt', {
            time: formatDayAndTime(submittedAt),
          })}
        </AppText>
        {isOnPaper ? (
          <Notice tone="secondary" icon={FileText} message={t('submissions.onPaper')} />
        ) : (
          <View className="flex-row flex-wrap gap-3.5">
            {media.length > 0 && (
              <View className="shrink grow basis-52">
                <MediaGallery media={media} isSchoolWork />
              </View>
            )}
            {text !== '' && (
              <AppText selectable className="shrink grow-[2] basis-72">
                {text}
              </AppText>
            )}
          </View>
        )}
        {returnEvent && version !== versions[0] && (
          <Notice
            icon={Undo2}
            message={t('submissions.returnedWith', { comment: returnEvent.comment })}
          />
        )}
      </Card>
    </>
  );
}
