import type { DeviceSession } from '@kvist/contract/deviceSessions';
import LogOut from 'lucide-react-native/icons/log-out';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui/AppText';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { Spinner } from '../../components/ui/Spinner';
import { useDeviceSessionsQuery, useRevokeDeviceSessionMutation } from '../../hooks/deviceSessions';
import { useFeedback } from '../../hooks/feedback';
import { useFormatters } from '../../hooks/format';

function DeviceSessionRow({ session }: { session: DeviceSession }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { confirm, showSuccess } = useFeedback();
  const revokeMutation = useRevokeDeviceSessionMutation(() =>
    showSuccess(t('deviceSessions.signedOut'))
  );
  const name = session.deviceName ?? t('deviceSessions.unknownDevice');

  async function signOutDevice(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deviceSessions.signOutQuestion', { name }),
      message: t('deviceSessions.signOutWarning'),
      confirmLabel: t('deviceSessions.signOut'),
    });
    if (isConfirmed) revokeMutation.mutate(session.id);
  }

  const rowProps = {
    subtitle: t('deviceSessions.signedIn', { time: formatDayAndTime(session.createdAt) }),
    leading: <Icon icon={TabletSmartphone} size={22} />,
  };
  if (session.isCurrent) return <ListRow {...rowProps} title={t('deviceSessions.current')} />;
  return (
    <ListRow
      {...rowProps}
      title={name}
      trailing={
        <IconButton
          icon={LogOut}
          variant="surface"
          label={t('deviceSessions.signOutNamed', { name })}
          isDisabled={revokeMutation.isPending}
          onPress={signOutDevice}
        />
      }
    >
      <AppText variant="small" color="muted">
        {t('deviceSessions.lastUsed', { time: formatDayAndTime(session.lastUsedAt) })}
      </AppText>
    </ListRow>
  );
}

export function DeviceSessionSettings(): ReactElement {
  const { t } = useTranslation();
  const query = useDeviceSessionsQuery();
  return (
    <Section title={t('deviceSessions.title')}>
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      {query.isLoading && <Spinner />}
      {query.isPending && query.isPaused && (
        <AppText color="muted">{t('states.offlineMessage')}</AppText>
      )}
      {query.data && (
        <RowGroup>
          {query.data.map(session => (
            <DeviceSessionRow key={session.id} session={session} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
