import { getPhotoAudience, type PhotoAudience } from '@kvist/contract/photoPermission';

import { useEditorAttachments, type DraftEditorBase } from './draftEditor';
import { useStaffChildren } from './people';
import type { Attachment } from '../types/attachments';
import { isImage } from '../utils/attachments';
import { getFirstName } from '../utils/names';

export interface EditorPhoto {
  photo: Attachment;
  /** `restricted`: by a pending review, or by the tag of a child outside the author's groups. */
  audience: PhotoAudience | 'restricted';
  /** The first names of the tagged children who lack `group`. */
  restrictedNames: string[];
}

/** True when the server restricts the photo and the author has removed none of its tags. */
function keepsRestriction({ media, taggedChildIds }: Attachment): boolean {
  const { restriction, taggedChildIds: storedIds = [] } = media ?? {};
  return restriction !== undefined && storedIds.every(id => taggedChildIds.includes(id));
}

/** The editor's photos, each with who will see it according to the cached permissions. */
export function useEditorPhotos(editor: DraftEditorBase): EditorPhoto[] {
  const staffChildren = useStaffChildren();
  return useEditorAttachments(editor)
    .filter(isImage)
    .map(photo => {
      const restrictedChildren = staffChildren.filter(
        child => photo.taggedChildIds.includes(child.id) && child.photoPermission !== 'group'
      );
      const audience = getPhotoAudience(restrictedChildren.map(child => child.photoPermission));
      return {
        photo,
        audience: audience === 'allFamilies' && keepsRestriction(photo) ? 'restricted' : audience,
        restrictedNames: restrictedChildren.map(child => getFirstName(child.displayName)),
      };
    });
}
