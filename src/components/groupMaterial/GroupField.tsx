import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useController, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useScope } from '../../hooks/scope';
import { RowGroup } from '../ui/RowGroup';
import { SelectRow } from '../ui/SelectRow';

interface GroupFieldProps<Values extends { groupId: string }> {
  control: Control<Values>;
  /** Set once the record is published. Only a draft from before then can hold another group. */
  fixedGroupId: string | undefined;
}

/** Selects the form's `groupId`. It is hidden when there is no other group to select. */
export function GroupField<Values extends { groupId: string }>({
  control,
  fixedGroupId,
}: GroupFieldProps<Values>): ReactElement | null {
  const { t } = useTranslation();
  const { groups } = useScope();
  const { field } = useController({ control, name: 'groupId' as Path<Values> });
  if (field.value === fixedGroupId || groups.every(group => group.id === field.value)) return null;
  return (
    <RowGroup>
      <SelectRow<string>
        title={t('scope.group')}
        icon={House}
        options={groups.map(({ id, name }) => ({ value: id, label: name }))}
        value={field.value}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}
