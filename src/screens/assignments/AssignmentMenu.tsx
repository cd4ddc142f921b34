import type { Assignment } from '@kvist/contract/assignments';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '../../components/ui/MenuButton';
import { useSetAssignmentStatusMutation } from '../../hooks/assignments';
import { useOpenScreen } from '../../hooks/navigation';
import { useDeleteRecordMutation } from '../../hooks/recordDeletion';

export function AssignmentMenu({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation();
  const { id, title, status } = assignment;
  const openScreen = useOpenScreen();
  const statusMutation = useSetAssignmentStatusMutation(assignment);
  const deleteMutation = useDeleteRecordMutation('assignments');
  return (
    <MenuButton
      title={title}
      variant="surface"
      actions={[
        {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => openScreen('AssignmentEditor', { recordId: id }),
        },
        {
          label: t('assignments.copy'),
          icon: Copy,
          tone: 'accent',
          onPress: () => openScreen('AssignmentEditor', { copyFromId: id }),
        },
        status === 'published' && {
          label: t('assignments.close'),
          description: t('assignments.closeHint'),
          icon: Lock,
          tone: 'warning',
          onPress: () => statusMutation.mutate('closed'),
        },
        status === 'closed' && {
          label: t('assignments.reopen'),
          icon: LockOpen,
          tone: 'success',
          onPress: () => statusMutation.mutate('published'),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          tone: 'danger',
          onPress: () =>
            deleteMutation.mutate({ id }, { onSuccess: () => openScreen('Assignments', {}) }),
        },
      ]}
    />
  );
}
