import type { Attachment } from '../attachments';
import type { EditorParams, ListParams } from './common';
import type { ActivityValues } from './plans';

export type BlogScreenParams = {
  Blog: ListParams;
  BlogPostEditor: EditorParams & {
    startsWithCamera?: boolean;
    initialAttachments?: Attachment[];
    activityValues?: ActivityValues & { groupId: string };
  };
  UnassignedPhotos: undefined;
  ChildProfile: undefined;
  PhotoPermissions: ListParams;
  PhotoReview: { childId: string; childName: string };
};
