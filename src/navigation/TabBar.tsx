import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { RailCreateButton } from './RailCreateButton';
import { SCREENS } from './screenRegistry';
import { SettingsButton } from '../components/layout/SettingsButton';
import { AppText } from '../components/ui/AppText';
import { CountBadge } from '../components/ui/CountBadge';
import { Icon } from '../components/ui/Icon';
import { useFeedQuery } from '../hooks/feed';
import { useIsSmallPhone, useIsTablet } from '../hooks/layout';
import type { ScreenName } from '../types/navigation';

interface TabButtonProps {
  name: ScreenName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { data: feed } = useFeedQuery();
  const isSmallPhone = useIsSmallPhone();
  const { tab } = SCREENS[name];
  if (!tab) throw new Error(`Screen (${name}) is listed in TAB_NAMES but has no tab definition`);
  const label = t(tab.labelKey);
  const badgeCount = (feed && tab.getBadgeCount?.(feed)) ?? 0;
  const color = isSelected ? 'primary' : 'muted';

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? `${label}, ${t('common.unreadCount', { count: badgeCount })}` : label
      }
      onPress={onPress}
      className="shrink grow items-center gap-1 py-2 active:opacity-60"
    >
      <View
        className={clsx(
          'h-8 items-center justify-center rounded-full',
          isSmallPhone ? 'w-10' : 'w-14',
          isSelected ? 'bg-primary-tint' : 'bg-surface'
        )}
      >
        <Icon icon={tab.icon} color={color} size={23} />
        <View className="absolute -top-0.5 left-1/2 ml-1">
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Pressable>
  );
}

/** Bottom tabs on a phone, and a side rail on a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const isTablet = useIsTablet();
  const tabButtons = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    // Pressing the open tab clears its selection, which on a phone returns to the list.
    const openTab = (): void => navigation.navigate(route.name, isSelected ? {} : route.params);
    return (
      <TabButton
        key={route.key}
        name={route.name as ScreenName}
        isSelected={isSelected}
        onPress={openTab}
      />
    );
  });

  if (!isTablet) {
    return (
      <View
        role="tablist"
        className="flex-row border-t border-border bg-surface px-1"
        style={{ paddingBottom: insets.bottom }}
      >
        {tabButtons}
      </View>
    );
  }
  return (
    <View
      className="w-24 border-r border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow items-center gap-5 py-6"
      >
        <RailCreateButton />
        <View role="tablist" className="w-full gap-1">
          {tabButtons}
        </View>
        <View className="grow justify-end">
          <SettingsButton />
        </View>
      </ScrollView>
    </View>
  );
}
