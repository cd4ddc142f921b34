import { toSchoolDate } from '@kvist/contract/time';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { CountBadge } from '../../components/ui/CountBadge';
import { useFormatters } from '../../hooks/format';

interface InboxRowProps {
  leading: ReactNode;
  title: string;
  subject: string;
  preview: string;
  sentAt: string;
  unreadCount?: number;
  isSelected: boolean;
  onPress: () => void;
}

export function InboxRow({
  leading,
  title,
  subject,
  preview,
  sentAt,
  unreadCount = 0,
  isSelected,
  onPress,
}: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatPattern } = useFormatters();
  const isToday = toSchoolDate(sentAt) === toSchoolDate(new Date());
  const time = isToday ? formatPattern(sentAt, 'HH:mm') : formatDay(sentAt);
  const unreadLabels = unreadCount > 0 ? [t('common.unreadCount', { count: unreadCount })] : [];

  return (
    <Card isSelected={isSelected}>
      <Pressable
        role="button"
        aria-label={[title, subject, ...unreadLabels, preview, time].join(', ')}
        accessibilityState={{ selected: isSelected }}
        onPress={onPress}
        className="flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-60"
      >
        {leading}
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <AppText variant="strong" numberOfLines={1} className="flex-1">
              {title}
            </AppText>
            <AppText variant="caption" color="muted">
              {time}
            </AppText>
          </View>
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <AppText variant={unreadCount > 0 ? 'label' : 'small'} numberOfLines={1}>
                {subject}
              </AppText>
              <AppText variant="small" color="muted" numberOfLines={1}>
                {preview}
              </AppText>
            </View>
            <CountBadge count={unreadCount} />
          </View>
        </View>
      </Pressable>
    </Card>
  );
}
