import type { DriveProviderName } from '@kvist/contract/drives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectDriveMutation } from '../../hooks/drives';
import { useFeedback } from '../../hooks/feedback';
import { Button } from '../ui/Button';

interface DriveReconnectButtonProps {
  provider: DriveProviderName;
  onReconnected: () => void;
}

export function DriveReconnectButton({
  provider,
  onReconnected,
}: DriveReconnectButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const connectMutation = useConnectDriveMutation(provider);
  return (
    <Button
      variant="outline"
      size="small"
      label={t('drives.reconnect.title', { name: t(`drives.names.${provider}`) })}
      isLoading={connectMutation.isPending}
      onPress={() =>
        connectMutation.mutate(undefined, { onSuccess: onReconnected, onError: showError })
      }
    />
  );
}
