import type { PublicationStatus } from '@kvist/contract/common';
import type { Media } from '@kvist/contract/media';
import { planFormSchema, type Period, type Plan, type PlanForm } from '@kvist/contract/plans';
import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { usePlanTemplate } from './usePlanTemplate';
import { useDraftEditor, type DraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';
import { usePhotoPermissionCheck, type PhotoAudienceGroups } from '../../hooks/photoPermissions';
import { PLANS_PATH } from '../../hooks/plans';
import { useScope } from '../../hooks/scope';
import { buildRecordRequest, getRequestStatus } from '../../services/sync/drafts';
import type { ScreenParams } from '../../types/navigation';
import { isImage, omitPublishedUntagged, toAttachmentDetails } from '../../utils/attachments';

const DEFAULT_DURATION_DAYS = 42;

export type PlanEditorProps = ScreenParams['PlanEditor'] & {
  recordId: string;
  /** The server's version of the plan that is edited or, with `copyFromId`, copied. */
  source: Plan | undefined;
};

interface PlanEditorActions {
  editor: DraftEditor<PlanForm>;
  submitPlan(status: PublicationStatus): Promise<void>;
}

/** The period starts today, or on the day after `previousEndDate` when that is later. */
function createPeriod(durationDays: number, previousEndDate?: string): Period {
  const today = toSchoolDate(new Date());
  const startDate =
    previousEndDate && previousEndDate >= today ? addDaysToDate(previousEndDate, 1) : today;
  return { startDate, endDate: addDaysToDate(startDate, durationDays) };
}

function useInitialContent({ source, copyFromId, previousPlan }: PlanEditorProps): {
  values: PlanForm;
  media?: Media[];
  record?: Plan;
} {
  const { group } = useScope();
  const { createBody } = usePlanTemplate();
  if (!source) {
    return {
      values: {
        ...createPeriod(DEFAULT_DURATION_DAYS, previousPlan?.endDate),
        groupId: previousPlan?.groupId ?? group?.id ?? '',
        title: '',
        body: createBody(previousPlan?.evaluation),
        goalIds: [],
        matrixId: null,
      },
    };
  }
  const { groupId, title, body, goalIds, matrixId, startDate, endDate, media } = source;
  const values = { groupId, title, body, goalIds, matrixId, startDate, endDate };
  if (!copyFromId) return { values, media, record: source };

  const period = createPeriod(
    differenceInCalendarDays(parseISO(endDate), parseISO(startDate)),
    endDate
  );
  return {
    values: { ...values, ...period, copyActivitiesFromId: copyFromId },
    // Photos show the original group's children, and the copy can reach other families.
    media: media.filter(item => !isImage(item)),
  };
}

export function usePlanEditor(props: PlanEditorProps): PlanEditorActions {
  const { t } = useTranslation();
  const { recordId } = props;
  const exitEditor = useExitEditor();
  const { groups } = useScope();
  const { confirmUntaggedPhotos, getKnownRestrictions } = usePhotoPermissionCheck();
  const initial = useInitialContent(props);
  const editor = useDraftEditor({
    recordId,
    kind: 'plan',
    editorRoute: { name: 'PlanEditor', params: { recordId, previousPlan: props.previousPlan } },
    schema: planFormSchema,
    getSummary: values => values.title,
    initial,
  });

  function getAudience({ groupId }: PlanForm): PhotoAudienceGroups {
    return { groups: groups.filter(({ id }) => id === groupId) };
  }

  async function submitPlan(status: PublicationStatus): Promise<void> {
    const isQueued = await editor.submit({
      buildRequest(draft) {
        const { id, values, attachments, baseVersion } = draft;
        const fields = {
          ...values,
          ...toAttachmentDetails(attachments),
          id,
          status: getRequestStatus(draft, status),
          mediaIds: attachments.map(attachment => attachment.id),
          ...getKnownRestrictions(getAudience(values)),
        };
        return buildRecordRequest(PLANS_PATH, fields, baseVersion);
      },
      confirmSubmit({ values, attachments }) {
        const plan = initial.record;
        const keepsAudience = plan?.status === 'published';
        const newAttachments = omitPublishedUntagged(attachments, keepsAudience ? plan.media : []);
        return status === 'draft' || confirmUntaggedPhotos(newAttachments, getAudience(values));
      },
    });
    if (!isQueued) return;
    const listRoute = { name: 'Planning', params: { selectedId: undefined } } as const;
    const isPublished = initial.record?.status === 'published';
    exitEditor(
      t(isPublished ? 'drafts.changesQueuedToast' : `plans.queued.${status}`),
      initial.record ? undefined : listRoute
    );
  }

  return { editor, submitPlan };
}
