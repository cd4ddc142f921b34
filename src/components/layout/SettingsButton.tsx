import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { Avatar } from '../ui/Avatar';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const { user } = useScope();
  const openScreen = useOpenScreen();
  return (
    <Pressable
      role="button"
      aria-label={t('settings.title')}
      onPress={() => openScreen('Settings')}
      className="rounded-full active:opacity-60"
    >
      <Avatar name={user.displayName} />
    </Pressable>
  );
}
