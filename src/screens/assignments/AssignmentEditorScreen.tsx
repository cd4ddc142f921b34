import { assignmentSchema } from '@kvist/contract/assignments';
import { assignmentFormSchema, type Assignment } from '@kvist/contract/assignments';
import type { PublicationStatus } from '@kvist/contract/common';
import { createRichText } from '@kvist/contract/richText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignmentOptions } from './AssignmentOptions';
import { getDefaultDueAt } from './DeadlineField';
import { AttachmentField } from '../../components/attachments/AttachmentField';
import { RichTextField } from '../../components/richText/RichTextField';
import { EditorFallback } from '../../components/sync/EditorFallback';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { PublishButtons } from '../../components/sync/PublishButtons';
import { Card } from '../../components/ui/Card';
import { FormTextField } from '../../components/ui/FormTextField';
import { ASSIGNMENTS_PATH, useAssignmentQuery } from '../../hooks/assignments';
import { useAttachmentPicker } from '../../hooks/attachmentPicker';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';
import { useEditorRecord } from '../../hooks/editorRecord';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { buildRecordRequest } from '../../services/sync/drafts';
import type { ScreenParams, ScreenProps } from '../../types/navigation';
import { toAttachmentDetails } from '../../utils/attachments';

interface AssignmentEditorProps extends Pick<ScreenParams['AssignmentEditor'], 'planValues'> {
  recordId: string;
  /** The assignment that is edited or copied. */
  source: Assignment | undefined;
}

function AssignmentEditor({ recordId, source, planValues }: AssignmentEditorProps): ReactElement {
  const { t } = useTranslation();
  const { group } = useScope();
  const exitEditor = useExitEditor();
  const openScreen = useOpenScreen();
  const saved = source?.id === recordId ? source : undefined;
  const isPublished = Boolean(saved?.publishedAt);
  const editor = useDraftEditor({
    recordId,
    kind: 'assignment',
    editorRoute: { name: 'AssignmentEditor', params: { recordId } },
    schema: assignmentFormSchema,
    getSummary: values => values.title,
    initial: {
      record: saved,
      media: source?.media,
      values: {
        groupId: saved?.groupId ?? group?.id ?? '',
        dueAt: saved?.dueAt ?? getDefaultDueAt(new Date()),
        planId: saved?.planId ?? null,
        matrixId: source?.matrixId ?? null,
        subject: source?.subject ?? '',
        title: source?.title ?? '',
        instructions: source?.instructions ?? createRichText(''),
        allowLate: source?.allowLate ?? false,
        ...planValues,
      },
    },
  });
  const picker = useAttachmentPicker(editor);

  function validateDueAt(dueAt: string): boolean {
    const isValid = new Date(dueAt) > new Date() || (isPublished && dueAt === saved?.dueAt);
    if (!isValid) editor.form.setError('dueAt', { message: t('errors.due_at_in_past') });
    return isValid;
  }

  async function submitAssignment(status: PublicationStatus): Promise<void> {
    const action = status === 'published' && !isPublished ? 'publish' : 'save';
    const isQueued = await editor.submit({
      confirmSubmit: ({ values }) =>
        (action === 'save' && !isPublished) || validateDueAt(values.dueAt),
      buildRequest({ id, values, attachments, baseVersion }) {
        // Saving an edit leaves the status alone: a colleague may have changed it meanwhile.
        const savedStatus = baseVersion === null ? 'draft' : undefined;
        const fields = {
          ...values,
          ...toAttachmentDetails(attachments),
          id,
          mediaIds: attachments.map(attachment => attachment.id),
          status: action === 'publish' ? 'published' : savedStatus,
        };
        return buildRecordRequest(ASSIGNMENTS_PATH, fields, baseVersion);
      },
    });
    if (!isQueued) return;
    exitEditor(t(`assignments.queued.${action}`));
    if (!saved) openScreen('Assignments', {});
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(saved ? 'assignments.edit' : 'assignments.new')}
      footer={<PublishButtons isPublished={isPublished} onSubmit={submitAssignment} />}
    >
      <Card className="px-3.5 pt-1">
        <FormTextField
          control={editor.form.control}
          name="title"
          label={t('common.title')}
          variant="title"
        />
        <RichTextField
          editor={editor}
          name="instructions"
          label={t('assignments.instructions')}
          placeholder={t('assignments.instructionsPlaceholder')}
        />
      </Card>
      <AttachmentField picker={picker} />
      <AssignmentOptions
        savedLink={saved}
        control={editor.form.control}
        isGroupFixed={isPublished}
      />
    </EditorScreen>
  );
}

export function AssignmentEditorScreen({
  route: { params },
}: ScreenProps<'AssignmentEditor'>): ReactElement {
  const { t } = useTranslation();
  const { recordId, needsRemoteRecord, baseRecord } = useEditorRecord(params, assignmentSchema);
  const needsSource = needsRemoteRecord || params.copyFromId !== undefined;
  const query = useAssignmentQuery(params.copyFromId ?? recordId, needsSource);
  if (needsSource && !query.data)
    return <EditorFallback title={t('draftKinds.assignment')} query={query} />;
  return (
    <AssignmentEditor
      recordId={recordId}
      source={query.data ?? baseRecord}
      planValues={params.planValues}
    />
  );
}
