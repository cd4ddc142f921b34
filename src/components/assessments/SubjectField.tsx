import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { TextField } from '../ui/TextField';

const SUGGESTED_SUBJECTS = [
  'swedish',
  'mathematics',
  'english',
  'science',
  'socialStudies',
  'art',
  'music',
  'sports',
] as const;

interface SubjectFieldProps {
  value: string;
  onChange: (subject: string) => void;
  errorMessage?: string;
}

export function SubjectField({ value, onChange, errorMessage }: SubjectFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <TextField
        label={t('schoolSubjects.label')}
        value={value}
        onChangeText={onChange}
        errorMessage={errorMessage}
      />
      <ChipRow>
        {SUGGESTED_SUBJECTS.map(key => t(`schoolSubjects.names.${key}`)).map(subject => (
          <Chip
            key={subject}
            label={subject}
            isSelected={subject === value}
            onPress={() => onChange(subject)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
