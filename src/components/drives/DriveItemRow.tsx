import type { DriveItem } from '@kvist/contract/drives';
import { MAX_ATTACHMENT_BYTES } from '@kvist/contract/limits';
import { compact } from 'es-toolkit/array';
import Folder from 'lucide-react-native/icons/folder';
import ImageIcon from 'lucide-react-native/icons/image';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/format';
import { DocumentIcon } from '../documents/DocumentIcon';
import { ChoiceRow } from '../ui/ChoiceRow';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface DriveItemRowProps {
  item: DriveItem;
  isChecked: boolean;
  onToggleFile: (file: DriveItem) => void;
  onOpenDirectory: (directory: DriveItem) => void;
}

export function DriveItemRow({
  item,
  isChecked,
  onToggleFile,
  onOpenDirectory,
}: DriveItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, formatDay } = useFormatters();
  const { kind, bytes = 0, modifiedAt } = item;
  const name = kind === 'sharedWithMe' ? t('drives.sharedWithMe') : item.name;

  if (kind === 'directory' || kind === 'sharedWithMe') {
    return (
      <ListRow
        title={name}
        leading={<IconTile icon={kind === 'directory' ? Folder : UsersRound} tone="secondary" />}
        onPress={() => onOpenDirectory({ ...item, name })}
      />
    );
  }

  const icon =
    kind === 'image' ? (
      <IconTile icon={ImageIcon} tone="accent" />
    ) : (
      <DocumentIcon fileName={name} />
    );
  if (bytes > MAX_ATTACHMENT_BYTES) {
    return <ListRow title={name} subtitle={t('errors.file_too_large')} leading={icon} />;
  }
  const details = compact([bytes > 0 && formatBytes(bytes), modifiedAt && formatDay(modifiedAt)]);
  return (
    <ChoiceRow
      role="checkbox"
      title={name}
      subtitle={details.join(' · ')}
      leading={icon}
      isChecked={isChecked}
      onPress={() => onToggleFile(item)}
    />
  );
}
