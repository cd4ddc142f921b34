import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from './AuthLayout';
import { SignOutReasonNotice } from './SignOutReasonNotice';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { PinPad } from '../../components/ui/PinPad';
import { RowGroup } from '../../components/ui/RowGroup';
import { useAndroidBack } from '../../hooks/navigation';
import { useAppRuntime, useAuthState } from '../../hooks/runtime';
import { MAX_FAILED_PIN_COUNT, unlockSharedAccount } from '../../services/auth/sharedAccounts';
import type { AuthScreenParams } from '../../types/navigation';

export function UserSwitchScreen({
  navigation,
}: NativeStackScreenProps<AuthScreenParams, 'UserSwitch'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const accounts = useAuthState(state => state.sharedAccounts);
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const account = accounts.find(({ userId }) => userId === selectedUserId);
  const clearSelection = (): void => setSelectedUserId(undefined);
  useAndroidBack(account && clearSelection);

  if (account) {
    const remainingCount = MAX_FAILED_PIN_COUNT - account.failedPinCount;
    return (
      <AuthLayout title={account.displayName}>
        <PinPad
          prompt={t('pin.enter')}
          errorMessage={
            account.failedPinCount > 0 ? t('pin.incorrect', { count: remainingCount }) : undefined
          }
          onComplete={pin => unlockSharedAccount(runtime, account, pin)}
        />
        <Button variant="text" label={t('common.back')} onPress={clearSelection} />
      </AuthLayout>
    );
  }

  const sortedAccounts = [...accounts].sort((left, right) =>
    left.displayName.localeCompare(right.displayName, 'sv')
  );
  return (
    <AuthLayout title={t('sharedTablet.who')} subtitle={t('sharedTablet.title')}>
      <SignOutReasonNotice />
      <RowGroup>
        {sortedAccounts.map(({ userId, displayName }) => (
          <ListRow
            key={userId}
            title={displayName}
            leading={<Avatar name={displayName} />}
            onPress={() => setSelectedUserId(userId)}
          />
        ))}
      </RowGroup>
      <Button
        variant="outline"
        label={t('sharedTablet.addUser')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </AuthLayout>
  );
}
