import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SCREEN_NAMES, SCREENS } from './screenRegistry';
import { ActionSheet, type SheetAction } from '../components/ui/ActionSheet';
import { IconButton } from '../components/ui/IconButton';
import { useOpenScreen } from '../hooks/navigation';
import { useScope } from '../hooks/scope';

/** Offers everything that the role can create. With a single choice it opens that directly. */
export function RailCreateButton(): ReactElement | null {
  const { t } = useTranslation();
  const { role, isStaff, group } = useScope();
  const openScreen = useOpenScreen();
  const [isOpen, setIsOpen] = useState(false);
  const actions = SCREEN_NAMES.flatMap((name): SheetAction[] => {
    const { create } = SCREENS[name];
    return create?.roles.includes(role)
      ? [{ label: t(create.labelKey), icon: create.icon, onPress: () => openScreen(name) }]
      : [];
  });
  if (actions.length === 0 || (isStaff && !group)) return null;
  const { label, onPress } =
    actions.length === 1
      ? actions[0]
      : { label: t('common.create'), onPress: () => setIsOpen(true) };

  return (
    <>
      <IconButton icon={Plus} variant="primary" size="large" label={label} onPress={onPress} />
      <ActionSheet
        title={t('common.create')}
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
