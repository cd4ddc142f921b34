import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './IconButton';

interface MenuButtonProps {
  title: string;
  actions: (SheetAction | false)[];
  variant?: 'plain' | 'surface';
}

export function MenuButton({ title, actions, variant }: MenuButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant={variant}
        label={t('common.actionsFor', { title })}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={title}
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
