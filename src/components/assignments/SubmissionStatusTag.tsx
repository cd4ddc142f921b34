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

export function SubmissionStatusTag({ status }: { status: SubmissionStatus }): ReactElement {
  const { t } = useTranslation();
  const displayStatus = getDisplayStatus(status);
  return (
    <View className="max-w-[45%] items-end gap-1">
      <Tag tone={STATUS_TONES[displayStatus]} label={t(`submissions.statuses.${displayStatus}`)} />
      {status.late && <Tag tone="danger" label={t('submissions.late')} />}
    </View>
  );
}
