import type { SubmissionStatus } from '@kvist/contract/submissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tone } from '../../theme/tokens';
import { getDisplayStatus, type DisplayStatus } from '../../utils/submissionStatus';
import { Tag } from '../ui/Tag';

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  notStarted: 'muted',
  draft: 'muted',
  returned: 'warning',
  submitted: 'primary',
  assessed: 'success',
  excused: 'accent',
};

interface SubmissionStatusTagProps {
  status: SubmissionStatus;
  /** By default the tags are stacked, to fit the end of a row. */
  className?: string;
}

export function SubmissionStatusTag({
  status,
  className = 'max-w-[45%] items-end gap-1',
}: SubmissionStatusTagProps): ReactElement {
  const { t } = useTranslation();
  const displayStatus = getDisplayStatus(status);
  return (
    <View className={className}>
      <Tag tone={STATUS_TONES[displayStatus]} label={t(`submissions.statuses.${displayStatus}`)} />
      {status.late && <Tag tone="danger" label={t('submissions.late')} />}
    </View>
  );
}
