import { getPhotoAudience, type PhotoAudience } from '@kvist/contract/photoPermission';

import { useEditorAttachments, type DraftEditorBase } from './draftEditor';
import { useStaffChildren } from './people';
import type { Attachment } from '../types/attachments';
import { isImage } from '../utils/attachments';
import { getFirstName } from '../utils/names';

export interface EditorPhoto {
  photo: Attachment;
  audience: PhotoAudience;
  /** The first names of the tagged children who lack `group`. */
  restrictedNames: string[];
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
      return {
        photo,
        audience: getPhotoAudience(restrictedChildren.map(child => child.photoPermission)),
        restrictedNames: restrictedChildren.map(child => getFirstName(child.displayName)),
      };
    });
}
