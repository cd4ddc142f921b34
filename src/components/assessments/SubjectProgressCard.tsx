import type { SubjectProgress } from '@kvist/contract/assessments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MarkList } from './MarkList';
import { useFormatters } from '../../hooks/format';
import { getSubjectStyle } from '../../theme/subjects';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface SubjectProgressCardProps extends Pick<ListRowProps, 'isSelected' | 'onPress'> {
  progress: SubjectProgress;
}

export function SubjectProgressCard({
  progress: { subject, assessedAt, matrices },
  ...rowProps
}: SubjectProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  return (
    <Card isSelected={rowProps.isSelected}>
      <ListRow
        {...rowProps}
        title={subject}
        subtitle={t('progress.lastAssessed', { day: formatDay(assessedAt) })}
        leading={<IconTile {...getSubjectStyle(subject)} />}
      />
      <View className="gap-4 px-3.5 pb-4 pt-1">
        {matrices.map(matrix => (
          <MarkList key={matrix.matrixId} {...matrix} />
        ))}
      </View>
    </Card>
  );
}
