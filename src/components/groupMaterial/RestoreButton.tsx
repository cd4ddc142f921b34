import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupMaterialKind } from './GroupMaterialMenu';
import { useRestoreRecordMutation } from '../../hooks/recordDeletion';
import { IconButton } from '../ui/IconButton';

interface RestoreButtonProps {
  kind: GroupMaterialKind;
  recordId: string;
}

export function RestoreButton({ kind, recordId }: RestoreButtonProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: restoreRecord } = useRestoreRecordMutation(kind);
  return (
    <IconButton
      icon={Undo2}
      variant="tinted"
      label={t('common.restore')}
      onPress={() => restoreRecord({ id: recordId })}
    />
  );
}
