import type { PublicationStatus } from '@kvist/contract/common';
import { createRichText } from '@kvist/contract/richText';
import { toSchoolDate } from '@kvist/contract/time';
import {
  hasWeeklyLetterContent,
  weeklyLetterFormSchema,
  type WeeklyLetter,
  type WeeklyLetterForm,
} from '@kvist/contract/weeklyLetters';
import { getIsoWeek } from '@kvist/contract/weeks';
import { isFuture } from 'date-fns/isFuture';
import { pick } from 'es-toolkit/object';
import { useTranslation } from 'react-i18next';

import { useDraftEditor, type DraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';
import { useFeedback } from '../../hooks/feedback';
import { usePhotoPermissionCheck, type PhotoAudienceGroups } from '../../hooks/photoPermissions';
import { useScope } from '../../hooks/scope';
import { WEEKLY_LETTERS_PATH } from '../../hooks/weeklyLetters';
import { buildRecordRequest } from '../../services/sync/drafts';
import { omitPublishedUntagged, toAttachmentDetails } from '../../utils/attachments';
import { AppError } from '../../utils/errors';

interface WeeklyLetterEditorActions {
  editor: DraftEditor<WeeklyLetterForm>;
  submitLetter(status: PublicationStatus): Promise<void>;
}

export function isPublicationDeferred(publishAt: string | null): boolean {
  return publishAt !== null && isFuture(publishAt);
}

function createEmptyValues(groupId: string): WeeklyLetterForm {
  const isoWeek = getIsoWeek(toSchoolDate(new Date()));
  return {
    ...isoWeek,
    groupId,
    title: '',
    body: createRichText(''),
    reminders: [],
    publishAt: null,
  };
}

export function useWeeklyLetterEditor(
  recordId: string,
  letter: WeeklyLetter | undefined
): WeeklyLetterEditorActions {
  const { t } = useTranslation();
  const exitEditor = useExitEditor();
  const { group, groups } = useScope();
  const { showError } = useFeedback();
  const { confirmUntaggedPhotos, getKnownRestrictions } = usePhotoPermissionCheck();
  const editor = useDraftEditor({
    recordId,
    kind: 'weeklyLetter',
    editorRoute: { name: 'WeeklyLetterEditor', params: { recordId } },
    schema: weeklyLetterFormSchema,
    getSummary: ({ title, week }) => title || t('weeklyLetters.name', { week }),
    initial: {
      record: letter,
      media: letter?.media,
      values: letter
        ? pick(letter, ['groupId', 'year', 'week', 'title', 'body', 'reminders', 'publishAt'])
        : createEmptyValues(group?.id ?? ''),
    },
  });

  function getAudience({ groupId }: WeeklyLetterForm): PhotoAudienceGroups {
    return { groups: groups.filter(({ id }) => id === groupId) };
  }

  async function submitLetter(status: PublicationStatus): Promise<void> {
    const isQueued = await editor.submit({
      buildRequest({ id, values, attachments, baseVersion }) {
        const fields = {
          ...values,
          ...toAttachmentDetails(attachments),
          id,
          status,
          mediaIds: attachments.map(attachment => attachment.id),
          ...getKnownRestrictions(getAudience(values)),
        };
        return buildRecordRequest(WEEKLY_LETTERS_PATH, fields, baseVersion);
      },
      confirmSubmit({ values, attachments }) {
        if (!hasWeeklyLetterContent(values, attachments.length)) {
          showError(
            new AppError('empty_content', 'The letter has no text, reminders or attachments')
          );
          return false;
        }
        const keepsAudience = letter?.status === 'published' && letter.groupId === values.groupId;
        const newAttachments = omitPublishedUntagged(
          attachments,
          keepsAudience ? letter.media : []
        );
        return status === 'draft' || confirmUntaggedPhotos(newAttachments, getAudience(values));
      },
    });
    if (!isQueued) return;
    const isScheduled =
      status === 'published' && isPublicationDeferred(editor.form.getValues('publishAt'));
    if (isScheduled) exitEditor(t('weeklyLetters.queued.scheduled'));
    else if (status === 'published' && letter?.status === status)
      exitEditor(t('drafts.changesQueuedToast'));
    else exitEditor(t(`weeklyLetters.queued.${status}`));
  }

  return { editor, submitLetter };
}
