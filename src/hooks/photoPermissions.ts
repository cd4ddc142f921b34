import { mediaPageSchema, type AttachmentDetails, type Media } from '@kvist/contract/media';
import type { Group, GroupChild } from '@kvist/contract/people';
import {
  childPhotoPermissionPageSchema,
  type ChildPhotoPermission,
  type PhotoPermissionUpdate,
  type PhotoReviewResult,
} from '@kvist/contract/photoPermission';
import { compact, uniqBy } from 'es-toolkit/array';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useApiListQuery,
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { useFeedback } from './feedback';
import { useFormatters } from './format';
import { useScope } from './scope';
import type { Attachment } from '../types/attachments';
import { isImage } from '../utils/attachments';
import { getFirstName } from '../utils/names';

const REVIEW_BATCH_SIZE = 30;
const mediaListSchema = mediaPageSchema.transform(page => page.items);

export function usePhotoPermissionsQuery(): ListQueryResult<ChildPhotoPermission> {
  const { listParams } = useScope();
  return useApiListQuery({
    path: '/photo-permissions',
    params: listParams,
    schema: childPhotoPermissionPageSchema,
  });
}

export function useSavePhotoPermissionMutation(
  childId: string
): ApiMutation<PhotoPermissionUpdate> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: body => ({ method: 'put', path: `/children/${childId}/photo-permission`, body }),
    onSuccess: () => showSuccess(t('photoPermission.saved')),
  });
}

/** The next batch of photos to review. Completing it brings up the one after. */
export function usePhotosToReviewQuery(childId: string): RecordQueryResult<Media[]> {
  return useApiQuery({
    path: `/children/${childId}/photo-review`,
    params: { limit: REVIEW_BATCH_SIZE },
    schema: mediaListSchema,
    isCached: false,
  });
}

export function useCompletePhotoReviewMutation(childId: string): ApiMutation<PhotoReviewResult> {
  return useApiMutation({
    buildRequest: body => ({ method: 'post', path: `/children/${childId}/photo-review`, body }),
  });
}

interface PhotoPermissionCheck {
  /** Send this with the record; see `attachmentDetailsSchema`. */
  getKnownRestrictions(audience: PhotoAudienceGroups): AttachmentDetails;
  /** Asks once whether restricted children appear in the untagged photos. False means they do. */
  confirmUntaggedPhotos(attachments: Attachment[], audience: PhotoAudienceGroups): Promise<boolean>;
}

export interface PhotoAudienceGroups {
  /** The author's own groups in the audience. */
  groups: Group[];
  includesDepartment?: boolean;
}

/** Undefined for an audience without other groups, and null when they have no restricted child. */
function getDepartmentRestrictionTime(audience: PhotoAudienceGroups): string | null | undefined {
  if (!audience.includesDepartment) return undefined;
  const times = compact(audience.groups.map(group => group.latestDepartmentRestrictionAt));
  return times.sort().at(-1) ?? null;
}

export function usePhotoPermissionCheck(): PhotoPermissionCheck {
  const { t } = useTranslation();
  const { school, group: activeGroup } = useScope();
  const { confirm } = useFeedback();
  const { formatList } = useFormatters();
  const askedPhotoIds = useRef<string[]>([]);

  /** Includes the active group, where the photos come from even when another group gets them. */
  function listRestrictedChildren({ groups }: PhotoAudienceGroups): GroupChild[] {
    const children = [...groups, activeGroup].flatMap(group => group?.children ?? []);
    return uniqBy(children, child => child.id).filter(child => child.photoPermission !== 'group');
  }

  async function confirmUntaggedPhotos(
    attachments: Attachment[],
    audience: PhotoAudienceGroups
  ): Promise<boolean> {
    const restrictedChildren = listRestrictedChildren(audience);
    const names = restrictedChildren.map(child => getFirstName(child.displayName));
    const includesOtherGroups = Boolean(getDepartmentRestrictionTime(audience));
    if (includesOtherGroups) names.push(t('photoPermission.question.otherGroups'));
    const untaggedIds = attachments
      .filter(photo => isImage(photo) && photo.taggedChildIds.length === 0)
      .map(photo => photo.id);
    if (school.kind !== 'preschool' || names.length === 0 || untaggedIds.length === 0) return true;

    // The answer "yes" is settled once the author has tagged one of the children.
    const hasTaggedChild = restrictedChildren.some(({ id }) =>
      attachments.some(photo => photo.taggedChildIds.includes(id))
    );
    if (hasTaggedChild && untaggedIds.every(id => askedPhotoIds.current.includes(id))) return true;

    askedPhotoIds.current = untaggedIds;
    return confirm({
      title: t('photoPermission.question.title'),
      message: compact([
        t('photoPermission.question.message', { names: formatList(names) }),
        includesOtherGroups && t('photoPermission.question.otherGroupsHint'),
      ]).join(' '),
      confirmLabel: t('photoPermission.question.no'),
      cancelLabel: t('photoPermission.question.yes'),
    });
  }

  return {
    confirmUntaggedPhotos,
    getKnownRestrictions: audience => ({
      knownRestrictedChildIds: listRestrictedChildren(audience).map(child => child.id),
      knownDepartmentRestrictionAt: getDepartmentRestrictionTime(audience),
    }),
  };
}
