import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/ui/Chip';

interface CategoryChipsProps<Category> {
  categories: Category[];
  /** Undefined selects all categories. */
  value: Category | undefined;
  getLabel: (category: Category) => string;
  onChange: (category: Category | undefined) => void;
}

/** The chips wrap instead of scrolling, so a category that a link selects is always in view. */
export function CategoryChips<Category extends string>({
  categories,
  value,
  getLabel,
  onChange,
}: CategoryChipsProps<Category>): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      <Chip label={t('common.all')} isSelected={!value} onPress={() => onChange(undefined)} />
      {categories.map(category => (
        <Chip
          key={category}
          label={getLabel(category)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </View>
  );
}
