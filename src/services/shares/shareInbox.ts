import { MAX_ATTACHMENT_COUNT, MAX_RICH_TEXT_LENGTH } from '@kvist/contract/limits';
import { compact, uniq } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { createCollectionStore, type CollectionStore } from '../../store/collectionStore';
import type { SharedContent, SharedItem, ShareTarget } from '../../types/shares';
import { AppError, getErrorCode } from '../../utils/errors';
import { isSupportedSharedFile } from '../../utils/shares';
import type { DeviceServices } from '../device/deviceServices';
import type { PickedFile } from '../device/files';
import type { IncomingShare } from '../device/shares';
import { createLocalAttachment } from '../sync/localFiles';

const STORAGE_KEY_PREFIX = 'shareInbox/';

interface ShareInboxState {
  /** The number of shares that have arrived since the app started. */
  arrivalCount: number;
  isImporting: boolean;
  /** Set by the chooser, and cleared by the editor that takes the items. */
  target: ShareTarget | null;
}

/** Keeps shared items on the device, also while signed out, until they are in a draft. */
export interface ShareInbox {
  items: CollectionStore<SharedItem>;
  store: StoreApi<ShareInboxState>;
  /** Imports the share that the operating system holds, if there is one. */
  receiveShare(): Promise<void>;
}

async function importSharedFile(
  services: DeviceServices,
  file: PickedFile,
  acceptedCount: number
): Promise<SharedContent> {
  const { fileName, mime } = file;
  if (!isSupportedSharedFile(fileName, mime)) {
    return { rejectedFile: { fileName, errorCode: 'unsupported_file_type' } };
  }
  if (acceptedCount >= MAX_ATTACHMENT_COUNT) {
    return { rejectedFile: { fileName, errorCode: 'too_many_attachments' } };
  }
  try {
    return { attachment: await createLocalAttachment(services, file, 'share') };
  } catch (error) {
    return { rejectedFile: { fileName, errorCode: getErrorCode(error) } };
  }
}

export async function createShareInbox(services: DeviceServices): Promise<ShareInbox> {
  const items = await createCollectionStore<SharedItem>(services.storage, STORAGE_KEY_PREFIX);
  const store = createStore<ShareInboxState>(() => ({
    arrivalCount: 0,
    isImporting: false,
    target: null,
  }));
  let lastReceipt = Promise.resolve();

  function addItem(content: SharedContent): Promise<void> {
    const sequence = Math.max(0, ...items.listItems().map(item => item.sequence)) + 1;
    return items.saveItem({
      ...content,
      formatVersion: 1,
      id: randomUUID(),
      sequence,
      userId: null,
    });
  }

  async function importShare({ files, texts }: IncomingShare): Promise<void> {
    store.setState(({ arrivalCount }) => ({ arrivalCount: arrivalCount + 1, isImporting: true }));
    let acceptedCount = 0;
    for (const file of files) {
      const content = await importSharedFile(services, file, acceptedCount);
      if (content.attachment) acceptedCount += 1;
      await addItem(content);
    }
    for (const text of uniq(compact(texts.map(untrimmedText => untrimmedText.trim())))) {
      if (text.length > MAX_RICH_TEXT_LENGTH) {
        throw new AppError(
          'body_too_large',
          `Text length (${text.length}) exceeds ${MAX_RICH_TEXT_LENGTH}`
        );
      }
      await addItem({ text });
    }
  }

  function consumeShare(): Promise<void> {
    return services.shares
      .consumeShare(importShare)
      .finally(() => store.setState({ isImporting: false }));
  }

  return {
    items,
    store,
    receiveShare() {
      // Serialized, because one share raises both a link event and a foreground event.
      lastReceipt = lastReceipt.then(consumeShare, consumeShare);
      return lastReceipt;
    },
  };
}
