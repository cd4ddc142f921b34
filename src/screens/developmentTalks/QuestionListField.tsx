import type { TalkQuestion } from '@kvist/contract/developmentTalks';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useController, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextListField } from '../../components/ui/TextListField';

/** Edits the form's `questions`. An edited question keeps its id, and so its answers. */
export function QuestionListField<Values extends { questions: TalkQuestion[] }>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'questions' as Path<Values> });
  const questions = field.value as TalkQuestion[];

  function updateQuestions(texts: string[], removedIndex?: number): void {
    const ids = questions.filter((_, index) => index !== removedIndex).map(({ id }) => id);
    field.onChange(texts.map((text, index) => ({ id: ids[index] ?? randomUUID(), text })));
  }

  return (
    <TextListField
      texts={questions.map(question => question.text)}
      onChange={updateQuestions}
      itemLabel={t('talks.question')}
      addLabel={t('talks.addQuestion')}
      showsBlankErrors={fieldState.invalid}
    />
  );
}
