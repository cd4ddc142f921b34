import type { LogEntry } from '@kvist/contract/learningLog';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../components/ui/ActionSheet';
import { MenuButton } from '../../components/ui/MenuButton';
import { useOpenScreen } from '../../hooks/navigation';
import { useDeleteRecordMutation } from '../../hooks/recordDeletion';

interface LogEntryMenuProps {
  entry: LogEntry;
  onDeleted: () => void;
}

export function LogEntryMenu({ entry, onDeleted }: LogEntryMenuProps): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const deleteMutation = useDeleteRecordMutation('learningLog');
  const { id, canEdit, canDelete, otherCopyCount = 0 } = entry;

  function createDeleteAction(label: string, applyToCopies: boolean): SheetAction {
    const onPress = (): void =>
      deleteMutation.mutate({ id, applyToCopies }, { onSuccess: onDeleted });
    return { label, icon: Trash, tone: 'danger', onPress };
  }

  return (
    <MenuButton
      title={entry.title || t('learningLog.untitled')}
      variant="surface"
      actions={[
        canEdit && {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => openScreen('LogEntryEditor', { recordId: id }),
        },
        canDelete && createDeleteAction(t('common.delete'), false),
        canDelete &&
          otherCopyCount > 0 &&
          createDeleteAction(t('learningLog.deleteCopies', { logCount: otherCopyCount + 1 }), true),
      ]}
    />
  );
}
