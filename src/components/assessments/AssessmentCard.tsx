import { hasFeedback, type Assessment } from '@kvist/contract/assessments';
import { compact } from 'es-toolkit/array';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AssessmentMenu } from './AssessmentMenu';
import { MarkList } from './MarkList';
import { useFormatters } from '../../hooks/format';
import { getSubjectStyle } from '../../theme/subjects';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

export function AssessmentCard({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { title, subject, authorName, comment, createdAt, editedAt } = assessment;
  const details = compact([formatDay(createdAt), authorName, editedAt && t('common.edited')]);
  return (
    <Card>
      <ListRow
        title={title || subject}
        subtitle={details.join(' · ')}
        trailing={<AssessmentMenu assessment={assessment} />}
        leading={<IconTile {...getSubjectStyle(subject)} />}
      >
        {assessment.submissionId && (
          <View className="flex-row pt-1.5">
            <Tag tone="success" icon={Check} label={t('review.isApproved')} />
          </View>
        )}
      </ListRow>
      {hasFeedback(assessment) && (
        <View className="gap-4 px-3.5 pb-4 pt-1">
          {comment !== '' && (
            <View className="rounded-control bg-accent-tint px-3.5 py-3">
              <AppText selectable>{comment}</AppText>
            </View>
          )}
          <MarkList {...assessment} />
        </View>
      )}
    </Card>
  );
}
