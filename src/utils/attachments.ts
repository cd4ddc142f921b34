import type { AttachmentDetails, Media } from '@kvist/contract/media';

import type { Attachment } from '../types/attachments';
import type { DocumentReference } from '../types/screenParams/documents';

export function isImage(item: { kind: Media['kind'] }): boolean {
  return item.kind === 'image';
}

export function toAttachment(media: Media): Attachment {
  const { id, kind, fileName, bytes, caption = '', taggedChildIds = [] } = media;
  return { id, kind, fileName, bytes, caption, taggedChildIds, media };
}

/** Sends only the tags that were edited, so that a colleague's newer tags are not overwritten. */
export function toAttachmentDetails(attachments: Attachment[]): AttachmentDetails {
  const retagged = attachments.filter(({ media, seenChildIds }) => !media || seenChildIds);
  return {
    photoTags: Object.fromEntries(retagged.map(({ id, taggedChildIds }) => [id, taggedChildIds])),
    basePhotoTags: Object.fromEntries(
      retagged.map(({ id, seenChildIds = [] }) => [id, seenChildIds])
    ),
    captions: Object.fromEntries(attachments.map(({ id, caption }) => [id, caption])),
  };
}

/** Omits the untagged attachments that `publishedMedia` already has untagged. */
export function omitPublishedUntagged(
  attachments: Attachment[],
  publishedMedia: Media[]
): Attachment[] {
  const untaggedIds = publishedMedia
    .filter(media => !media.taggedChildIds?.length)
    .map(({ id }) => id);
  return attachments.filter(
    item => item.taggedChildIds.length > 0 || !untaggedIds.includes(item.id)
  );
}

export function toDocumentReference(attachment: Attachment): DocumentReference {
  const { id, fileName, bytes, localFile, media } = attachment;
  const mime = (localFile ?? media)?.mime ?? 'application/octet-stream';
  return { id, fileName, bytes, mime, relativePath: localFile?.relativePath };
}
