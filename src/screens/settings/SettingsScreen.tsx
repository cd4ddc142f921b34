import FilePen from 'lucide-react-native/icons/file-pen';
import LogOut from 'lucide-react-native/icons/log-out';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppearanceSettings } from './AppearanceSettings';
import { DeviceSessionSettings } from './DeviceSessionSettings';
import { DriveSettings } from './DriveSettings';
import { NotificationSettings } from './NotificationSettings';
import { SignInSettings } from './SignInSettings';
import { SignOutForm } from './SignOutForm';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { useOpenScreen } from '../../hooks/navigation';
import { useAppRuntime, useSettings } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';
import { useUnsentCount } from '../../hooks/syncQueue';
import { lockSharedTablet } from '../../services/auth/signOut';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const { user, school, role } = useScope();
  const openScreen = useOpenScreen();
  const unsentCount = useUnsentCount();
  const isSharedTablet = useSettings(state => state.isSharedTablet);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <>
      <ScreenHeader title={t('settings.title')} />
      <ScrollContent>
        <RowGroup>
          <ListRow
            title={user.displayName}
            subtitle={`${t(`roles.${role}`)} · ${school.name}`}
            leading={<Avatar name={user.displayName} size="large" />}
          />
          <ListRow
            title={t('drafts.title')}
            subtitle={
              unsentCount > 0 ? t('drafts.unsentCount', { count: unsentCount }) : t('drafts.empty')
            }
            leading={<Icon icon={FilePen} size={22} />}
            onPress={() => openScreen('Drafts')}
          />
        </RowGroup>
        {isSharedTablet && (
          <Button
            icon={UsersRound}
            label={t('sharedTablet.switchUser')}
            onPress={() => lockSharedTablet(runtime)}
          />
        )}
        <AppearanceSettings />
        <NotificationSettings />
        <DriveSettings />
        <SignInSettings />
        <DeviceSessionSettings />
        <Button
          variant="danger"
          icon={LogOut}
          label={t('settings.signOut')}
          onPress={() => setIsSignOutOpen(true)}
          className="mt-3"
        />
      </ScrollContent>
      <Sheet
        title={t('settings.signOutQuestion')}
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
      >
        <SignOutForm />
      </Sheet>
    </>
  );
}
