import type { FeedbackForm, Marks } from '@kvist/contract/assessments';
import type { Criterion } from '@kvist/contract/matrices';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MatrixView } from './MatrixView';
import { FormTextField } from '../ui/FormTextField';

interface FeedbackFieldsProps {
  control: Control<FeedbackForm>;
  criteria: Criterion[];
  previousMarks: Marks | undefined;
}

/** The marks and the comment of an assessment. */
export function FeedbackFields({
  control,
  criteria,
  previousMarks,
}: FeedbackFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'marks' });
  return (
    <>
      {criteria.length > 0 && (
        <MatrixView
          criteria={criteria}
          marks={field.value}
          previousMarks={previousMarks}
          onChange={field.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="comment"
        label={t('assessments.comment')}
        placeholder={t('assessments.commentPlaceholder')}
        multiline
      />
    </>
  );
}
