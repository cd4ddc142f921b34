import { useNavigation, useRoute } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { SettingsButton } from './SettingsButton';
import { useIsSmallPhone, useIsTablet } from '../../hooks/layout';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { ScopeSwitcher } from '../scope/ScopeSwitcher';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

/** A tab gets the large title with the scope switcher; any other screen gets a back button. */
export function ScreenHeader({
  title,
  subtitle,
  children,
}: Omit<HeaderBarProps, 'onBack'>): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const { t } = useTranslation();
  const { role, isStaff } = useScope();
  const isTablet = useIsTablet();
  const isSmallPhone = useIsSmallPhone();
  const openScreen = useOpenScreen();
  // Staff have search among Home's shortcuts, which leaves room for the greeting.
  const hasSearchButton = role !== 'admin' && !(isStaff && route.name === 'Home');

  if (navigation.getState()?.type !== 'tab') {
    return (
      <HeaderBar title={title} subtitle={subtitle} onBack={navigation.goBack}>
        {children}
      </HeaderBar>
    );
  }
  return (
    <View className="w-full max-w-[820px] flex-row items-end gap-2 self-center px-4 pb-3">
      <View className="flex-1 items-start">
        <ScopeSwitcher />
        <AppText
          role="heading"
          variant={isSmallPhone ? 'title' : 'display'}
          maxFontSizeMultiplier={1.25}
        >
          {title}
        </AppText>
      </View>
      {children}
      {hasSearchButton && (
        <IconButton
          icon={Search}
          variant="surface"
          label={t('search.title')}
          onPress={() => openScreen('Search')}
        />
      )}
      {!isTablet && <SettingsButton />}
    </View>
  );
}
