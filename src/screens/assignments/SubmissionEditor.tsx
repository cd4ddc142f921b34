import type { Assignment } from '@kvist/contract/assignments';
import {
  getSubmitBlockReason,
  submissionFormSchema,
  type Submission,
  type SubmissionForm,
} from '@kvist/contract/submissions';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AssignmentInstructions } from './AssignmentInstructions';
import { AttachmentField } from '../../components/attachments/AttachmentField';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { Section } from '../../components/ui/Section';
import { useAttachmentPicker } from '../../hooks/attachmentPicker';
import { useDraftEditor, useEditorAttachments, type DraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';
import { useIsOnline } from '../../hooks/network';
import { getWorkingCopyPath } from '../../hooks/submissions';
import { toAttachmentDetails } from '../../utils/attachments';

interface SubmissionEditorProps {
  assignment: Assignment;
  /** The server's working copy, when there is one. */
  submission: Submission | undefined;
  /** Called when submitting has queued the working copy. */
  onSubmit: () => void;
}

interface SubmissionFooterProps {
  assignment: Assignment;
  editor: DraftEditor<SubmissionForm>;
  onSave: () => void;
  onSubmit: () => void;
}

function SubmissionFooter({
  assignment,
  editor,
  onSave,
  onSubmit,
}: SubmissionFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const text = useWatch({ control: editor.form.control, name: 'text' });
  const attachmentCount = useEditorAttachments(editor).length;
  const isPreparingFiles = useStore(editor.store, state => state.preparingCount > 0);

  function getBlockMessage(): string | undefined {
    const {
      status,
      allowLate,
      studentStatuses: [{ isPastDue }],
    } = assignment;
    const reason = getSubmitBlockReason({
      isClosed: status === 'closed',
      allowLate,
      isPastDue,
      text,
      attachmentCount,
    });
    if (reason) return t(`errors.${reason}`);
    if (!isOnline) return t('submissions.needsConnection');
    return isPreparingFiles ? t('submissions.preparingFiles') : undefined;
  }
  const blockMessage = getBlockMessage();

  return (
    <>
      {blockMessage ? (
        <AppText aria-live="polite" variant="small" color="warning" className="w-full">
          {blockMessage}
        </AppText>
      ) : null}
      <Button
        variant="outline"
        label={t('common.saveDraft')}
        isDisabled={isPreparingFiles}
        onPress={onSave}
        className="grow"
      />
      <Button
        icon={Send}
        label={t('submissions.submit')}
        isDisabled={blockMessage !== undefined}
        onPress={onSubmit}
        className="grow-[6]"
      />
    </>
  );
}

export function SubmissionEditor({
  assignment,
  submission,
  onSubmit,
}: SubmissionEditorProps): ReactElement {
  const { t } = useTranslation();
  const exitEditor = useExitEditor();
  const { id: recordId, title, studentStatuses } = assignment;
  const editor = useDraftEditor({
    recordId,
    kind: 'submission',
    editorRoute: { name: 'SubmissionEditor', params: { recordId } },
    schema: submissionFormSchema,
    initial: {
      values: { text: submission?.text ?? '' },
      media: submission?.media,
      record: submission && { version: submission.version },
    },
    getSummary: () => title,
  });
  const picker = useAttachmentPicker(editor);
  const areFilesReady = useStore(editor.store, state => state.preparingCount === 0);
  const canSave = areFilesReady && assignment.status === 'published';

  async function enqueueWorkingCopy(onQueued: () => void): Promise<boolean> {
    const isQueued = await editor.submit({
      buildRequest: ({ values, attachments, baseVersion }) => ({
        method: 'patch',
        path: getWorkingCopyPath(recordId),
        body: {
          ...values,
          attachmentIds: attachments.map(({ id }) => id),
          captions: toAttachmentDetails(attachments).captions,
          version: baseVersion ?? 0,
        },
      }),
    });
    if (isQueued) onQueued();
    return isQueued;
  }

  function saveWorkingCopy(): Promise<boolean> {
    return enqueueWorkingCopy(() => exitEditor(t('submissions.draftSaved')));
  }

  return (
    <EditorScreen
      editor={editor}
      title={title}
      onCloseWithChanges={canSave ? saveWorkingCopy : undefined}
      footer={
        <SubmissionFooter
          assignment={assignment}
          editor={editor}
          onSave={saveWorkingCopy}
          onSubmit={() => enqueueWorkingCopy(onSubmit)}
        />
      }
    >
      <AttachmentField picker={picker} />
      <FormTextField
        control={editor.form.control}
        name="text"
        label={t('submissions.answer')}
        hint={t('submissions.privateHint')}
        multiline
      />
      <Section title={t('assignments.instructions')}>
        <AssignmentInstructions assignment={assignment} status={studentStatuses[0]} />
      </Section>
    </EditorScreen>
  );
}
