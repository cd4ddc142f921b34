import type { Media } from '@kvist/contract/media';

import type { EditorParams, ListParams } from './common';

export type BlogScreenParams = {
  Blog: ListParams;
  BlogPostEditor: EditorParams & { startsWithCamera?: boolean; initialMedia?: Media[] };
  UnassignedPhotos: undefined;
  ChildProfile: undefined;
  PhotoPermissions: ListParams;
  PhotoReview: { childId: string; childName: string };
};
