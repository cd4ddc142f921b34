import { extractPlainText } from '@kvist/contract/richText';
import type { WeeklyLetter } from '@kvist/contract/weeklyLetters';
import { compact } from 'es-toolkit/array';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Pin from 'lucide-react-native/icons/pin';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/format';
import { useWeekFormatters } from '../../hooks/weekFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

function WeeklyLetterTags({ letter }: { letter: WeeklyLetter }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { status, publishedAt, isScheduled, isUnread, reminders } = letter;
  const { readChildCount: readCount, audienceChildCount: count = 0 } = letter;
  const tags = compact<ComponentProps<typeof Tag> | false | undefined>([
    isUnread && { tone: 'primary', label: t('weeklyLetters.unread') },
    status === 'draft' && { label: t('weeklyLetters.draft') },
    isScheduled && { tone: 'accent', icon: Clock, label: formatDayAndTime(publishedAt!) },
    count > 0 && {
      tone: 'secondary',
      icon: Eye,
      label: t('readReceipts.summary', { readCount, count }),
    },
    reminders.length > 0 && {
      tone: 'warning',
      icon: Pin,
      label: t('weeklyLetters.reminderCount', { count: reminders.length }),
    },
  ]);
  if (tags.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-2">
      {tags.map(tag => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
}

interface WeeklyLetterRowProps extends Pick<ListRowProps, 'isSelected' | 'onPress' | 'trailing'> {
  letter: WeeklyLetter;
}

export function WeeklyLetterRow({
  letter,
  trailing = null,
  ...rowProps
}: WeeklyLetterRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekDates } = useWeekFormatters();
  const name = t('weeklyLetters.name', { week: letter.week });
  const excerpt = extractPlainText(letter.body).trim().slice(0, 200).replace(/\n+/g, ' · ');
  return (
    <Card isSelected={rowProps.isSelected}>
      <ListRow
        {...rowProps}
        title={letter.title || name}
        subtitle={
          letter.title ? `${name} · ${letter.groupName}` : formatWeekDates(letter.weekStartDate)
        }
        leading={
          <View className="self-start">
            <IconTile icon={letter.isUnread === false ? MailOpen : Mail} />
          </View>
        }
        trailing={trailing}
      >
        {excerpt ? (
          <AppText variant="small" numberOfLines={2} className="pt-1">
            {excerpt}
          </AppText>
        ) : null}
        <WeeklyLetterTags letter={letter} />
      </ListRow>
    </Card>
  );
}
