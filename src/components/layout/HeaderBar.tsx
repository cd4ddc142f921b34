import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export interface HeaderBarProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the bar. */
  children?: ReactNode;
  onBack?: () => void;
}

export function HeaderBar({ title, subtitle, children, onBack }: HeaderBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-[72px] w-full max-w-[820px] flex-row items-center gap-3 self-center px-4 py-3">
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          variant="surface"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View className="flex-1">
        <AppText role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.35}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="muted" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
