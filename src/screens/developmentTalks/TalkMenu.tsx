import { talkQuestionsFormSchema, type DevelopmentTalk } from '@kvist/contract/developmentTalks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionListField } from './QuestionListField';
import { SubmitFooter } from './SubmitFooter';
import { MenuButton } from '../../components/ui/MenuButton';
import { Sheet } from '../../components/ui/Sheet';
import { useDeleteTalkMutation, useUpdateTalkMutation } from '../../hooks/developmentTalks';
import { useFeedback } from '../../hooks/feedback';
import { useSchemaForm } from '../../hooks/form';
import { useSelectId } from '../../hooks/navigation';

/** Edits the questions of a talk that has not been held, or deletes it. */
export function TalkMenu({ talk }: { talk: DevelopmentTalk }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const selectId = useSelectId();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The form outlives the sheet, so closing it by mistake loses no text.
  const form = useSchemaForm(talkQuestionsFormSchema, { questions: talk.questions });
  const { isDirty } = form.formState;
  const deleteMutation = useDeleteTalkMutation();
  const updateMutation = useUpdateTalkMutation(talk, () => {
    form.reset(form.getValues());
    setIsSheetOpen(false);
  });

  function openSheet(): void {
    if (!isDirty) form.reset({ questions: talk.questions });
    setIsSheetOpen(true);
  }

  async function deleteTalk(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('talks.deleteQuestion'),
      message: t('talks.deleteWarning'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(talk.id, { onSuccess: () => selectId(undefined) });
  }

  return (
    <>
      <MenuButton
        title={talk.studentName}
        variant="surface"
        actions={[
          { label: t('talks.editQuestions'), icon: Pencil, onPress: openSheet },
          { label: t('common.delete'), icon: Trash, tone: 'danger', onPress: deleteTalk },
        ]}
      />
      <Sheet
        title={t('talks.editQuestions')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <SubmitFooter
            label={t('common.save')}
            mutation={updateMutation}
            onSubmit={form.handleSubmit(values => updateMutation.mutate(values))}
          />
        }
      >
        <QuestionListField control={form.control} />
      </Sheet>
    </>
  );
}
