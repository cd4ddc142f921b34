import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

export function NotificationSettings(): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useScope();
  const openScreen = useOpenScreen();
  if (role === 'admin') return null;
  return (
    <RowGroup>
      <ListRow
        title={t('notifications.title')}
        subtitle={t('notifications.summary')}
        leading={<Icon icon={Bell} size={22} />}
        onPress={() => openScreen('NotificationSettings')}
      />
    </RowGroup>
  );
}
