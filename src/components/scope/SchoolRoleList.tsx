import type { School } from '@kvist/contract/auth';
import type { Role } from '@kvist/contract/roles';
import SchoolIcon from 'lucide-react-native/icons/school';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RequestScope } from '../../types/sync';
import { ChoiceRow } from '../ui/ChoiceRow';
import { IconTile } from '../ui/IconTile';
import { RowGroup } from '../ui/RowGroup';

interface SchoolRoleListProps {
  schools: School[];
  selected?: RequestScope;
  onSelect: (selection: { schoolId: string; role: Role }) => void;
}

export function SchoolRoleList({ schools, selected, onSelect }: SchoolRoleListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {schools.flatMap(({ id, name, kind, roles }) =>
        roles.map(role => (
          <ChoiceRow
            key={`${id} ${role}`}
            title={name}
            subtitle={t(`roles.${role}`)}
            leading={
              kind === 'preschool' ? (
                <IconTile icon={Sprout} tone="success" />
              ) : (
                <IconTile icon={SchoolIcon} />
              )
            }
            isChecked={selected?.schoolId === id && selected.role === role}
            onPress={() => onSelect({ schoolId: id, role })}
          />
        ))
      )}
    </RowGroup>
  );
}
