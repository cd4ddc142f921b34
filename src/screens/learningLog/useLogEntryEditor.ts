import type { PublicationStatus } from '@kvist/contract/common';
import { hasContent, isAttachmentForChild } from '@kvist/contract/documentation';
import { hasSharedQuote } from '@kvist/contract/learningLog';
import type { LogEntry } from '@kvist/contract/learningLog';
import { toSchoolDate } from '@kvist/contract/time';
import { useTranslation } from 'react-i18next';

import { useLogOwners } from './logOwner';
import { useDraftEditor, type DraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';
import { useFeedback } from '../../hooks/feedback';
import { LOG_ENTRIES_PATH } from '../../hooks/logEntries';
import { usePhotoPermissionCheck, type PhotoAudienceGroups } from '../../hooks/photoPermissions';
import { useScope } from '../../hooks/scope';
import { buildRecordRequest, getRequestStatus } from '../../services/sync/drafts';
import type { ScreenParams } from '../../types/navigation';
import type { Draft, SyncRequest } from '../../types/sync';
import { toAttachmentDetails } from '../../utils/attachments';
import { AppError } from '../../utils/errors';
import {
  createLogEntryValues,
  logEntryValuesSchema,
  summarizeLogEntry,
  toLogEntryValues,
  type LogEntryValues,
} from '../../utils/logEntryValues';

export type LogEntryEditorProps = ScreenParams['LogEntryEditor'] & {
  recordId: string;
  /** The server's version, when the entry exists there. */
  entry: LogEntry | undefined;
};

interface LogEntryEditorActions {
  editor: DraftEditor<LogEntryValues>;
  submitEntry(status: PublicationStatus): Promise<void>;
}

const editorSchema = logEntryValuesSchema
  .refine(values => values.occurredOn <= toSchoolDate(new Date()), {
    path: ['occurredOn'],
    params: { errorCode: 'occurred_in_future' },
  })
  .refine(values => !hasSharedQuote(values), {
    path: ['childQuote'],
    params: { errorCode: 'shared_quote' },
  });

function findContentError({ values, attachments }: Draft<LogEntryValues>): AppError | undefined {
  const { ownerUserIds, perChildNotes } = values;
  const emptyOwnerIds = ownerUserIds.filter(ownerId => {
    const attachmentCount = attachments.filter(
      item => values.editScope === 'entry' || isAttachmentForChild(item, ownerId)
    ).length;
    return !hasContent({ ...values, attachmentCount, perChildNote: perChildNotes[ownerId] });
  });
  if (emptyOwnerIds.length === 0) return undefined;
  const code = emptyOwnerIds.length === ownerUserIds.length ? 'empty_content' : 'empty_copy';
  return new AppError(code, `The entry for ownerUserId (${emptyOwnerIds[0]}) is empty`);
}

export function useLogEntryEditor({
  recordId,
  entry,
  ownerUserIds: initialOwnerIds = [],
  activityValues,
}: LogEntryEditorProps): LogEntryEditorActions {
  const { t } = useTranslation();
  const exitEditor = useExitEditor();
  const { isStaff, groups } = useScope();
  const owners = useLogOwners();
  const { showError } = useFeedback();
  const { confirmUntaggedPhotos, getKnownRestrictions } = usePhotoPermissionCheck();
  const newValues = isStaff
    ? createLogEntryValues(initialOwnerIds, 'batch')
    : createLogEntryValues([owners[0].id], 'entry');
  const editor = useDraftEditor({
    recordId,
    kind: 'logEntry',
    editorRoute: { name: 'LogEntryEditor', params: { recordId } },
    schema: editorSchema,
    getSummary: summarizeLogEntry,
    initial: {
      record: entry,
      media: entry?.media,
      values: entry ? toLogEntryValues(entry) : { ...newValues, ...activityValues },
    },
  });

  function getAudience({ ownerUserIds }: LogEntryValues): PhotoAudienceGroups {
    // A draft can have copies in other groups, whose children its photos then show.
    if (entry?.status === 'draft') return { groups };
    return {
      groups: groups.filter(group => group.children?.some(({ id }) => ownerUserIds.includes(id))),
    };
  }

  function buildRequest(draft: Draft<LogEntryValues>, status: PublicationStatus): SyncRequest {
    const { id, values, attachments, baseVersion } = draft;
    const { editScope, ownerUserIds, perChildNotes, ...content } = values;
    const fields = {
      ...content,
      ...toAttachmentDetails(attachments),
      id,
      mediaIds: attachments.map(attachment => attachment.id),
      status: getRequestStatus(draft, status),
      ...(editScope === 'batch' ? { ownerUserIds } : { ownerUserId: ownerUserIds[0] }),
      ...(isStaff && {
        perChildNotes,
        applyToCopies: editScope === 'copies',
        isApproved: entry?.isAwaitingApproval || undefined,
        ...getKnownRestrictions(getAudience(values)),
      }),
    };
    const isNewBatch = baseVersion === null && editScope === 'batch';
    const path = isNewBatch ? `${LOG_ENTRIES_PATH}/batch` : LOG_ENTRIES_PATH;
    return buildRecordRequest(path, fields, baseVersion);
  }

  /** A child who has left the staff member's groups is no longer shown, and cannot be deselected. */
  function dropDepartedOwners(): void {
    const { editScope, ownerUserIds } = editor.form.getValues();
    const presentIds = ownerUserIds.filter(ownerId => owners.some(({ id }) => id === ownerId));
    if (editScope === 'batch' && presentIds.length < ownerUserIds.length) {
      editor.form.setValue('ownerUserIds', presentIds);
    }
  }

  async function submitEntry(status: PublicationStatus): Promise<void> {
    dropDepartedOwners();
    const isQueued = await editor.submit({
      buildRequest: draft => buildRequest(draft, status),
      confirmSubmit(draft) {
        const { values, attachments } = draft;
        const contentError = findContentError(draft);
        if (contentError) {
          showError(contentError);
          return false;
        }
        // The copies of a draft are published one at a time, and saving it asked nothing.
        const isDraftCopy = entry?.status === 'draft' && Boolean(entry.otherCopyCount);
        const reachesSeveralFamilies =
          values.ownerUserIds.length > 1 || values.editScope === 'copies' || isDraftCopy;
        if (status === 'draft' || !reachesSeveralFamilies) return true;
        return confirmUntaggedPhotos(attachments, getAudience(values));
      },
    });
    if (!isQueued) return;
    exitEditor(t(`learningLog.queued.${status}`));
  }

  return { editor, submitEntry };
}
