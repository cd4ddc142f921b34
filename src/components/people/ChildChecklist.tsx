import type { GroupChild } from '@kvist/contract/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleItem } from '../../utils/arrays';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { ChoiceRow } from '../ui/ChoiceRow';
import { RowGroup } from '../ui/RowGroup';

export interface ChildChecklistProps {
  options: GroupChild[];
  selectedIds: string[];
  onChange: (childIds: string[]) => void;
  getSubtitle?: (child: GroupChild) => string | undefined;
}

export function ChildChecklist({
  options,
  selectedIds,
  onChange,
  getSubtitle,
}: ChildChecklistProps): ReactElement {
  const { t } = useTranslation();
  if (options.length === 0) return <AppText color="muted">{t('people.noChildren')}</AppText>;
  return (
    <RowGroup>
      {options.map(child => (
        <ChoiceRow
          key={child.id}
          role="checkbox"
          title={child.displayName}
          subtitle={getSubtitle?.(child)}
          leading={<Avatar name={child.displayName} size="small" />}
          isChecked={selectedIds.includes(child.id)}
          onPress={() => onChange(toggleItem(selectedIds, child.id))}
        />
      ))}
    </RowGroup>
  );
}
