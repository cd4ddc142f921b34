import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface NoteProps {
  text: string | undefined;
  numberOfLines?: number;
}

export function ChildQuote({ text, numberOfLines }: NoteProps): ReactElement | null {
  if (!text) return null;
  return (
    <View className="rounded-control bg-accent-tint px-3.5 py-2.5">
      <AppText color="accent" numberOfLines={numberOfLines}>
        ”{text}”
      </AppText>
    </View>
  );
}

export function StaffNote({ text, numberOfLines }: NoteProps): ReactElement | null {
  const { t } = useTranslation();
  if (!text) return null;
  return (
    <View className="flex-row gap-2 rounded-control border border-border bg-background px-3 py-2">
      <Icon icon={Lock} size={18} />
      <AppText variant="small" color="muted" numberOfLines={numberOfLines} className="flex-1">
        <AppText variant="label" color="muted">
          {t('learningLog.staffNote')}:
        </AppText>{' '}
        {text}
      </AppText>
    </View>
  );
}
