import { threadFormSchema, type ThreadForm } from '@kvist/contract/messages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildSendRequest } from './buildSendRequest';
import { ComposeScreen } from './ComposeScreen';
import { FamilyRecipientFields } from './FamilyRecipientFields';
import { StaffRecipientFields } from './StaffRecipientFields';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useEditorRecord } from '../../hooks/editorRecord';
import { useFeedback } from '../../hooks/feedback';
import { THREADS_PATH } from '../../hooks/messages';
import { useScope, type Scope } from '../../hooks/scope';
import type { ScreenProps } from '../../types/navigation';
import type { Draft } from '../../types/sync';
import { AppError } from '../../utils/errors';

function getInitialValues({ role, user, child, group, groups }: Scope): ThreadForm {
  return {
    childId: role === 'student' ? user.id : (child?.id ?? ''),
    groupId: (child?.groups[0] ?? group ?? groups.at(0))?.id ?? null,
    participantIds: null,
    opensSeparateThreads: true,
    subject: '',
    body: '',
  };
}

function findDraftError(
  { values, attachments }: Draft<ThreadForm>,
  isStaff: boolean
): AppError | undefined {
  const { groupId, participantIds, body } = values;
  const hasRecipient = isStaff
    ? participantIds?.length !== 0
    : Boolean(groupId ?? participantIds?.length);
  if (!hasRecipient) return new AppError('no_recipients', 'The thread has no recipient');
  if (body === '' && attachments.length === 0)
    return new AppError('empty_content', 'The message has no text or attachments');
  return undefined;
}

export function ThreadEditorScreen({ route }: ScreenProps<'ThreadEditor'>): ReactElement {
  const { t } = useTranslation();
  const scope = useScope();
  const { showError } = useFeedback();
  const { recordId } = useEditorRecord(route.params);
  const editor = useDraftEditor({
    recordId,
    kind: 'thread',
    editorRoute: { name: 'ThreadEditor', params: { recordId } },
    schema: threadFormSchema,
    initial: { values: getInitialValues(scope) },
    getSummary: ({ subject, body }) => subject || body,
  });
  const RecipientFields = scope.isStaff ? StaffRecipientFields : FamilyRecipientFields;

  function submitThread(): Promise<boolean> {
    return editor.submit({
      isDequeuedForEdit: true,
      buildRequest: draft => buildSendRequest(THREADS_PATH, draft),
      confirmSubmit(draft) {
        const error = findDraftError(draft, scope.isStaff);
        if (error) showError(error);
        return !error;
      },
    });
  }

  return (
    <ComposeScreen editor={editor} title={t('messages.newMessage')} onSubmit={submitThread}>
      <RecipientFields form={editor.form} />
    </ComposeScreen>
  );
}
