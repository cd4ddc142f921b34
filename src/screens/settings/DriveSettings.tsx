import type { Drive } from '@kvist/contract/drives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DRIVE_ICONS } from '../../components/drives/driveIcons';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { Spinner } from '../../components/ui/Spinner';
import { useConnectDriveMutation, useDisconnectDriveMutation, useDrives } from '../../hooks/drives';
import { useFeedback } from '../../hooks/feedback';

const ACTION_BY_STATUS = {
  disconnected: 'connect',
  reconnectRequired: 'reconnect',
  connected: 'disconnect',
} as const;

function DriveRow({ drive: { provider, status } }: { drive: Drive }): ReactElement {
  const { t } = useTranslation();
  const { confirm, showError, showSuccess } = useFeedback();
  const connectMutation = useConnectDriveMutation(provider);
  const disconnectMutation = useDisconnectDriveMutation(provider);
  const isPending = connectMutation.isPending || disconnectMutation.isPending;
  const name = t(`drives.names.${provider}`);

  function connectDrive(): void {
    if (isPending) return;
    connectMutation.mutate(undefined, {
      onSuccess: () => showSuccess(t('drives.connect.success', { name })),
      onError: showError,
    });
  }

  async function disconnectDrive(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('drives.disconnect.title', { name }),
      message: t('drives.disconnect.message'),
      confirmLabel: t('drives.disconnect.action'),
    });
    if (isConfirmed) disconnectMutation.mutate();
  }

  return (
    <ListRow
      title={name}
      subtitle={t(`drives.statuses.${status}`)}
      leading={<Icon icon={DRIVE_ICONS[provider].icon} size={22} />}
      trailing={
        isPending ? (
          <Spinner />
        ) : (
          <AppText variant="label" color="primary">
            {t(`drives.${ACTION_BY_STATUS[status]}.action`)}
          </AppText>
        )
      }
      onPress={status === 'connected' ? disconnectDrive : connectDrive}
    />
  );
}

export function DriveSettings(): ReactElement | null {
  const { t } = useTranslation();
  const drives = useDrives();
  if (drives.length === 0) return null;
  return (
    <Section title={t('drives.title')}>
      <RowGroup>
        {drives.map(drive => (
          <DriveRow key={drive.provider} drive={drive} />
        ))}
      </RowGroup>
    </Section>
  );
}
