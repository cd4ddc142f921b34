import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteMaterialMutation, type GroupMaterialKind } from '../../hooks/groupMaterial';
import { useOpenScreen, useSelectId } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import type { SheetAction } from '../ui/ActionSheet';
import { MenuButton } from '../ui/MenuButton';

const EDITOR_NAMES = {
  homework: 'HomeworkEditor',
  plans: 'PlanEditor',
  weeklyLetters: 'WeeklyLetterEditor',
} as const;

interface GroupMaterialMenuProps {
  kind: GroupMaterialKind;
  recordId: string;
  title: string;
  /** Listed between Edit and Delete. */
  extraActions?: SheetAction[];
}

/** Edit and Delete for the selected letter, homework or plan. Only staff get it. */
export function GroupMaterialMenu({
  kind,
  recordId,
  title,
  extraActions = [],
}: GroupMaterialMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const openScreen = useOpenScreen();
  const selectId = useSelectId();
  const deleteMutation = useDeleteMaterialMutation(kind);
  if (!isStaff) return null;

  const openEditor = (): void => openScreen(EDITOR_NAMES[kind], { recordId });
  const deleteRecord = (): void =>
    deleteMutation.mutate(recordId, { onSuccess: () => selectId(undefined) });
  return (
    <MenuButton
      title={title}
      variant="surface"
      actions={[
        { label: t('common.edit'), icon: Pencil, onPress: openEditor },
        ...extraActions,
        { label: t('common.delete'), icon: Trash, tone: 'danger', onPress: deleteRecord },
      ]}
    />
  );
}
