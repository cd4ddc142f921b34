import { MAX_LEVEL_COUNT, MIN_LEVEL_COUNT, type MatrixForm } from '@kvist/contract/matrices';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SheetAction } from '../../components/ui/ActionSheet';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FormTextField } from '../../components/ui/FormTextField';
import { IconButton } from '../../components/ui/IconButton';
import { MenuButton } from '../../components/ui/MenuButton';

interface CriterionFieldsProps {
  form: UseFormReturn<MatrixForm>;
  index: number;
  actions: (SheetAction | false)[];
}

export function CriterionFields({ form, index, actions }: CriterionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const levelsName = `criteria.${index}.levels` as const;
  const levels = useWatch({ control, name: levelsName });
  const title = t('matrices.criterion', { number: index + 1 });

  function setLevels(newLevels: string[]): void {
    form.clearErrors(levelsName);
    form.setValue(levelsName, newLevels);
  }

  return (
    <Card className="gap-2 p-3.5">
      <View className="flex-row items-end gap-1">
        <FormTextField
          control={control}
          name={`criteria.${index}.text`}
          label={title}
          placeholder={t('matrices.criterionPlaceholder')}
          className="flex-1"
        />
        <MenuButton title={title} actions={actions} />
      </View>
      {levels.map((_, levelIndex) => (
        <View key={levelIndex} className="flex-row items-start gap-1">
          <AppText aria-hidden variant="label" color="muted" className="min-w-4 pt-3">
            {levelIndex + 1}
          </AppText>
          <FormTextField
            control={control}
            name={`${levelsName}.${levelIndex}`}
            label={t('matrices.level', { number: levelIndex + 1 })}
            variant="compact"
            multiline
            className="flex-1"
          />
          {levels.length > MIN_LEVEL_COUNT && (
            <IconButton
              icon={X}
              label={t('matrices.removeLevel', { number: levelIndex + 1 })}
              onPress={() =>
                setLevels(levels.filter((_level, otherIndex) => otherIndex !== levelIndex))
              }
            />
          )}
        </View>
      ))}
      {levels.length < MAX_LEVEL_COUNT && (
        <Button
          variant="text"
          size="small"
          icon={Plus}
          label={t('matrices.addLevel')}
          onPress={() => setLevels([...levels, ''])}
          className="self-start"
        />
      )}
    </Card>
  );
}
