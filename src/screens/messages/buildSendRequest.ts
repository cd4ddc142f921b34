import type { Draft, SyncRequest } from '../../types/sync';
import { toAttachmentDetails } from '../../utils/attachments';

/** Builds the POST of a message, a thread or a broadcast. None of them is edited after sending. */
export function buildSendRequest(
  path: string,
  { id, values, attachments }: Draft<object>,
  extraFields: object = {}
): SyncRequest {
  return {
    method: 'post',
    path,
    body: {
      ...values,
      ...toAttachmentDetails(attachments),
      ...extraFields,
      id,
      attachmentIds: attachments.map(attachment => attachment.id),
    },
  };
}
