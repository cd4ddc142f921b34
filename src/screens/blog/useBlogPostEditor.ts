import { blogPostFormSchema, type BlogPost, type BlogPostForm } from '@kvist/contract/blog';
import type { PublicationStatus } from '@kvist/contract/common';
import { hasContent } from '@kvist/contract/documentation';
import { createRichText, extractPlainText } from '@kvist/contract/richText';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BLOG_POSTS_PATH } from '../../hooks/blogPosts';
import { useDraftEditor, type DraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';
import { useFeedback } from '../../hooks/feedback';
import { UNASSIGNED_MEDIA_PATH } from '../../hooks/media';
import { useStaffChildren } from '../../hooks/people';
import { usePhotoPermissionCheck, type PhotoAudienceGroups } from '../../hooks/photoPermissions';
import { useScope } from '../../hooks/scope';
import { buildRecordRequest, getRequestStatus } from '../../services/sync/drafts';
import type { ScreenParams } from '../../types/navigation';
import type { Draft, SyncRequest } from '../../types/sync';
import { omitPublishedUntagged, toAttachmentDetails } from '../../utils/attachments';
import { AppError } from '../../utils/errors';

export interface BlogPostEditorActions {
  editor: DraftEditor<BlogPostForm>;
  submitPost(status: PublicationStatus): Promise<void>;
  /** Sends only the photos, to the group's unassigned media. */
  submitAsUnassignedMedia(): Promise<void>;
}

export function useBlogPostEditor(
  { recordId, activityValues }: ScreenParams['BlogPostEditor'] & { recordId: string },
  post: BlogPost | undefined
): BlogPostEditorActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exitEditor = useExitEditor();
  const { group, groups } = useScope();
  const staffChildren = useStaffChildren();
  const { showSuccess, showError } = useFeedback();
  const { confirmUntaggedPhotos, getKnownRestrictions } = usePhotoPermissionCheck();
  const editor = useDraftEditor({
    recordId,
    kind: 'blogPost',
    editorRoute: { name: 'BlogPostEditor', params: { recordId } },
    schema: blogPostFormSchema,
    getSummary: ({ title, body }) => title || extractPlainText(body).trim(),
    initial: {
      record: post,
      media: post?.media,
      values: {
        groupId: post?.groupId ?? group?.id ?? '',
        audience: post?.audience ?? 'group',
        title: post?.title ?? '',
        body: post?.body ?? createRichText(''),
        childIds: post?.childIds ?? [],
        goalIds: post?.goalIds ?? [],
        copyToLogs: post?.copyToLogs ?? false,
        applyToCopies: true,
        planId: post?.planId ?? null,
        ...activityValues,
      },
    },
  });

  function getAudience({ groupId, audience }: BlogPostForm): PhotoAudienceGroups {
    const department =
      audience === 'department' && groups.find(({ id }) => id === groupId)?.department;
    return {
      groups: groups.filter(
        other => other.id === groupId || (department && other.department === department)
      ),
      includesDepartment: Boolean(department),
    };
  }

  function buildRequest(draft: Draft<BlogPostForm>, status: PublicationStatus): SyncRequest {
    const { id, values, attachments, baseVersion } = draft;
    const fields = {
      ...values,
      ...toAttachmentDetails(attachments),
      id,
      mediaIds: attachments.map(attachment => attachment.id),
      ...getKnownRestrictions(getAudience(values)),
      status: getRequestStatus(draft, status),
    };
    return buildRecordRequest(BLOG_POSTS_PATH, fields, baseVersion);
  }

  /** A child who has left since they were selected is no longer shown, and cannot be deselected. */
  function dropDepartedChildren(): void {
    const validIds = [...staffChildren.map(({ id }) => id), ...(post?.childIds ?? [])];
    const childIds = editor.form.getValues('childIds');
    const presentIds = childIds.filter(id => validIds.includes(id));
    if (presentIds.length < childIds.length) editor.form.setValue('childIds', presentIds);
  }

  async function submitPost(status: PublicationStatus): Promise<void> {
    dropDepartedChildren();
    const isQueued = await editor.submit({
      buildRequest: draft => buildRequest(draft, status),
      confirmSubmit({ values, attachments }) {
        if (hasContent({ ...values, attachmentCount: attachments.length })) {
          const keepsAudience =
            post?.status === 'published' &&
            post.groupId === values.groupId &&
            post.audience === values.audience;
          const newAttachments = omitPublishedUntagged(
            attachments,
            keepsAudience ? post.media : []
          );
          return status === 'draft' || confirmUntaggedPhotos(newAttachments, getAudience(values));
        }
        showError(new AppError('empty_content', 'The post has no title, text or attachments'));
        return false;
      },
    });
    if (!isQueued) return;
    const isPublished = post?.status === 'published';
    exitEditor(
      t(isPublished ? 'drafts.changesQueuedToast' : `blog.queued.${status}`),
      post ? undefined : { name: 'Blog', params: {} }
    );
  }

  async function submitAsUnassignedMedia(): Promise<void> {
    const isQueued = await editor.submit({
      kind: 'unassignedMedia',
      editorRoute: { name: 'BlogPostEditor', params: { recordId, startsWithCamera: true } },
      isDequeuedForEdit: true,
      buildRequest: ({ id, values, attachments }) => ({
        method: 'post',
        path: UNASSIGNED_MEDIA_PATH,
        body: {
          id,
          groupId: values.groupId,
          mediaIds: attachments.map(photo => photo.id),
          ...toAttachmentDetails(attachments),
        },
      }),
    });
    if (!isQueued) return;
    showSuccess(t('unassignedMedia.saved'));
    navigation.goBack();
  }

  return { editor, submitPost, submitAsUnassignedMedia };
}
