import { isEqual } from 'es-toolkit/predicate';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';

import type { PickedFile } from './files';

export interface IncomingShare {
  files: PickedFile[];
  /** Text and links. */
  texts: string[];
}

export interface ShareService {
  /** Calls `handler` if another app has shared something. The files are deleted when it settles. */
  consumeShare(handler: (share: IncomingShare) => Promise<void>): Promise<void>;
  /** Calls `listener` when a share reaches the running app. Returns an unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

type Payload = Sharing.SharePayload & Partial<Sharing.BaseResolvedSharePayload>;

/** Android reports a text file, such as a CSV, as `text` with a `contentUri`. */
function isFile({ shareType, contentUri }: Payload): boolean {
  return Boolean(contentUri) || (shareType !== 'text' && shareType !== 'url');
}

function toPickedFile({
  value,
  mimeType,
  contentUri,
  contentSize,
  originalName,
}: Payload): PickedFile {
  return {
    // File normalizes Android's `file:/path` to `file:///path`.
    uri: new File(contentUri ?? value).uri,
    fileName: originalName ?? Paths.basename(value),
    mime: mimeType ?? 'application/octet-stream',
    bytes: contentSize ?? undefined,
  };
}

async function resolveShare(rawPayloads: Payload[]): Promise<IncomingShare> {
  // Resolving names and copies Android's content URIs, but it also fetches links. Only iOS shares
  // links together with files, and its files need no resolving.
  const payloads = rawPayloads.some(payload => payload.shareType === 'url')
    ? rawPayloads
    : await Sharing.getResolvedSharedPayloadsAsync();
  return {
    files: payloads.filter(isFile).map(toPickedFile),
    texts: payloads.filter(payload => !isFile(payload)).map(payload => payload.value),
  };
}

export const expoShares: ShareService = {
  async consumeShare(handler) {
    const payloads = Sharing.getSharedPayloads();
    if (payloads.length === 0) return;
    try {
      await handler(await resolveShare(payloads));
    } finally {
      // A share that has arrived in the meantime is left for the next call.
      if (isEqual(Sharing.getSharedPayloads(), payloads)) Sharing.clearSharedPayloads();
    }
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.endsWith('://expo-sharing')) listener();
    });
    return () => subscription.remove();
  },
};
