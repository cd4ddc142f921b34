import { serverConfigSchema } from '@kvist/contract/system';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationSettingsForm } from './NotificationSettingsForm';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useApiQuery } from '../../hooks/api';
import { useHasPushPermission, useNotificationSettingsQuery } from '../../hooks/notifications';
import { useServices } from '../../hooks/runtime';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const hasPermission = useHasPushPermission();
  const query = useNotificationSettingsQuery();
  const { data: serverConfig } = useApiQuery({ path: '/config', schema: serverConfigSchema });

  return (
    <>
      <ScreenHeader title={t('notifications.title')} />
      <ScrollContent onRefresh={query.refetch}>
        {serverConfig?.push === false && (
          <Notice icon={BellOff} message={t('notifications.unavailable')} />
        )}
        {!hasPermission && (
          <Notice icon={BellOff} message={t('notifications.denied')}>
            <Button
              variant="outline"
              size="small"
              label={t('attachments.openSettings')}
              onPress={system.openSettings}
            />
          </Notice>
        )}
        {query.data ? (
          <NotificationSettingsForm savedSettings={query.data} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </>
  );
}
