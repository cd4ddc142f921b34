import type { PlanForm } from '@kvist/contract/plans';
import { createRichText, isRichTextEmpty } from '@kvist/contract/richText';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlanTemplate } from './usePlanTemplate';
import { RichTextField } from '../../components/richText/RichTextField';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FormTextField } from '../../components/ui/FormTextField';
import type { DraftEditor } from '../../hooks/draftEditor';
import { omitUnansweredQuestions } from '../../utils/plans';

interface StartBlankButtonProps {
  control: Control<PlanForm>;
  onPress: () => void;
}

/** Shown while the body holds nothing but the template's questions. */
function StartBlankButton({ control, onPress }: StartBlankButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { questions } = usePlanTemplate();
  const body = useWatch({ control, name: 'body' });
  if (isRichTextEmpty(body) || !isRichTextEmpty(omitUnansweredQuestions(body, questions)))
    return null;
  return (
    <Button
      variant="text"
      size="small"
      icon={Eraser}
      label={t('plans.startBlank')}
      onPress={onPress}
      className="self-start"
    />
  );
}

export function PlanBodyField({ editor }: { editor: DraftEditor<PlanForm> }): ReactElement {
  const { t } = useTranslation();
  const { guidanceByQuestion } = usePlanTemplate();
  // RichTextField reads the form's value only when it mounts.
  const [resetCount, setResetCount] = useState(0);

  function clearBody(): void {
    editor.form.setValue('body', createRichText(''));
    setResetCount(resetCount + 1);
  }

  return (
    <>
      <Card className="px-3.5 pt-1">
        <FormTextField
          control={editor.form.control}
          name="title"
          label={t('common.title')}
          variant="title"
        />
        <RichTextField
          key={resetCount}
          editor={editor}
          name="body"
          label={t('common.text')}
          placeholder={t('plans.bodyPlaceholder')}
          placeholderByHeading={guidanceByQuestion}
          isLongForm
        />
      </Card>
      <StartBlankButton control={editor.form.control} onPress={clearBody} />
    </>
  );
}
