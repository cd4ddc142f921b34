import type { Homework } from '@kvist/contract/homework';
import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';
import Clock from 'lucide-react-native/icons/clock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/format';
import { getSubjectStyle } from '../../theme/subjects';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

interface HomeworkRowProps extends Pick<ListRowProps, 'isSelected' | 'onPress' | 'trailing'> {
  homework: Homework;
}

export function HomeworkRow({ homework, ...rowProps }: HomeworkRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { title, subject, groupName, dueDate, media } = homework;
  const today = toSchoolDate(new Date());
  const isDueSoon = dueDate === today || dueDate === addDaysToDate(today, 1);
  return (
    <Card isSelected={rowProps.isSelected}>
      <ListRow
        {...rowProps}
        title={title}
        subtitle={`${t('draftKinds.homework')} · ${subject || groupName}`}
        leading={
          <View className="self-start">
            <IconTile {...getSubjectStyle(subject)} />
          </View>
        }
      >
        <View className="flex-row flex-wrap gap-1.5 pt-2">
          <Tag icon={Clock} tone={isDueSoon ? 'warning' : 'muted'} label={formatDay(dueDate)} />
          {media.length > 0 && (
            <Tag icon={Paperclip} label={t('homework.attachmentCount', { count: media.length })} />
          )}
        </View>
      </ListRow>
    </Card>
  );
}
