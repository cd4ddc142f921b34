import type { HomeworkForm } from '@kvist/contract/homework';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { FormTextField } from '../../components/ui/FormTextField';

const SUGGESTED_SUBJECTS = [
  'swedish',
  'mathematics',
  'english',
  'science',
  'socialStudies',
] as const;

/** Free text, with the most common subjects one tap away. */
export function SubjectField({ form }: { form: UseFormReturn<HomeworkForm> }): ReactElement {
  const { t } = useTranslation();
  const subject = useWatch({ control: form.control, name: 'subject' });
  const suggestions = SUGGESTED_SUBJECTS.map(key => t(`homework.subjects.${key}`));
  return (
    <>
      <FormTextField control={form.control} name="subject" label={t('homework.subject')} />
      <ChipRow>
        {suggestions.map(name => (
          <Chip
            key={name}
            label={name}
            isSelected={name === subject}
            onPress={() => form.setValue('subject', name)}
          />
        ))}
      </ChipRow>
    </>
  );
}
