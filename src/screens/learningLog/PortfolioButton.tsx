import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogOwner } from './logOwner';
import { IconButton } from '../../components/ui/IconButton';
import { useOpenScreen } from '../../hooks/navigation';

export function PortfolioButton({ owner }: { owner: LogOwner }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <IconButton
      icon={Printer}
      variant="surface"
      label={t('portfolio.open')}
      onPress={() =>
        openScreen('Portfolio', { ownerUserId: owner.id, ownerName: owner.displayName })
      }
    />
  );
}
