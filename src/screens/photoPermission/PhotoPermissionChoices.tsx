import type { PhotoPermissionLevel } from '@kvist/contract/photoPermission';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { RowGroup } from '../../components/ui/RowGroup';

const LEVELS: PhotoPermissionLevel[] = ['group', 'ownLog', 'none'];

interface PhotoPermissionChoicesProps {
  value: PhotoPermissionLevel | null;
  onChange: (level: PhotoPermissionLevel) => void;
}

export function PhotoPermissionChoices({
  value,
  onChange,
}: PhotoPermissionChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {LEVELS.map(level => (
        <ChoiceRow
          key={level}
          title={t(`photoPermission.levels.${level}`)}
          subtitle={t(`photoPermission.levelHints.${level}`)}
          isChecked={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </RowGroup>
  );
}
