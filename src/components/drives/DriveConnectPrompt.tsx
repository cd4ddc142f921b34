import type { DriveProviderName } from '@kvist/contract/drives';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { DRIVE_ICONS } from './driveIcons';
import { useConnectDriveMutation } from '../../hooks/drives';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice } from '../ui/ErrorNotice';

const RECONNECT_ICON = { icon: Unplug, tone: 'warning' } as const;

interface DriveConnectPromptProps {
  provider: DriveProviderName;
  variant: 'connect' | 'reconnect';
}

export function DriveConnectPrompt({ provider, variant }: DriveConnectPromptProps): ReactElement {
  const { t } = useTranslation();
  const connectMutation = useConnectDriveMutation(provider);
  return (
    <ScrollView contentContainerClassName="grow gap-3 px-4 pb-4">
      <EmptyState
        {...(variant === 'connect' ? DRIVE_ICONS[provider] : RECONNECT_ICON)}
        title={t(`drives.${variant}.title`, { name: t(`drives.names.${provider}`) })}
        message={t(`drives.${variant}.message`)}
      />
      <ErrorNotice error={connectMutation.error} />
      <Button
        label={t(`drives.${variant}.action`)}
        isLoading={connectMutation.isPending}
        onPress={connectMutation.mutate}
      />
    </ScrollView>
  );
}
