import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChildChecklist, type ChildChecklistProps } from './ChildChecklist';
import { getFirstName } from '../../utils/names';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

interface ChildSelectFieldProps extends ChildChecklistProps {
  title: string;
}

export function ChildSelectField({
  title,
  options,
  selectedIds,
  onChange,
}: ChildSelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedChildren = options.filter(child => selectedIds.includes(child.id));
  const areAllSelected = selectedChildren.length === options.length;

  return (
    <Section title={title} action={{ label: t('common.choose'), onPress: () => setIsOpen(true) }}>
      <View className="flex-row flex-wrap gap-2">
        {selectedChildren.length === 0 && (
          <AppText variant="small" color="muted">
            {t('people.noneSelected')}
          </AppText>
        )}
        {selectedChildren.map(({ id, displayName }) => (
          <Chip
            key={id}
            role="button"
            isSelected
            label={getFirstName(displayName)}
            leading={<Avatar name={displayName} size="small" />}
            onPress={() => setIsOpen(true)}
          />
        ))}
      </View>
      <Sheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
      >
        {options.length > 1 && (
          <Button
            variant="outline"
            size="small"
            label={t(areAllSelected ? 'common.selectNone' : 'common.selectAll')}
            onPress={() => onChange(areAllSelected ? [] : options.map(child => child.id))}
          />
        )}
        <ChildChecklist
          options={options}
          selectedIds={selectedChildren.map(child => child.id)}
          onChange={onChange}
        />
      </Sheet>
    </Section>
  );
}
