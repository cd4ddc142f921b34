import type { WeeklyLetterForm, WeeklyLetterTemplate } from '@kvist/contract/weeklyLetters';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { useWeeklyLetterTemplatesQuery } from '../../hooks/weeklyLetters';

interface TemplateChipsProps {
  control: Control<WeeklyLetterForm>;
  appliedSources: WeeklyLetterTemplate['source'][];
  onApply: (template: WeeklyLetterTemplate) => void;
}

/** Offers the content that the letter can start from. */
export function TemplateChips({
  control,
  appliedSources,
  onApply,
}: TemplateChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const [groupId, year, week] = useWatch({ control, name: ['groupId', 'year', 'week'] });
  const { data = [] } = useWeeklyLetterTemplatesQuery({ groupId, year, week });
  const templates = data.filter(template => !appliedSources.includes(template.source));
  if (templates.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <AppText variant="label" color="muted">
        {t('weeklyLetters.startFrom')}
      </AppText>
      {templates.map(template => (
        <Chip
          key={template.source}
          role="button"
          isSelected
          label={t(`weeklyLetters.templates.${template.source}`)}
          onPress={() => onApply(template)}
        />
      ))}
    </View>
  );
}
