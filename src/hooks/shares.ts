import { MAX_ATTACHMENT_COUNT } from '@kvist/contract/limits';
import { compact, uniqBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useFeedback } from './feedback';
import { useAppRuntime, useUserRuntime } from './runtime';
import { sortBySequence } from '../services/sync/syncContext';
import type { Attachment } from '../types/attachments';
import type { ScreenRoute } from '../types/navigation';
import type { SharedItem, ShareTarget } from '../types/shares';
import { AppError } from '../utils/errors';

/** Imports a share at once, whoever is signed in, because its files are temporary. */
export function useShareReceiver(): void {
  const { services, shareInbox } = useAppRuntime();
  const { showError } = useFeedback();

  useEffect(() => {
    const receiveShare = (): void => void shareInbox.receiveShare().catch(showError);
    receiveShare();
    const unsubscribeFromShares = services.shares.subscribe(receiveShare);
    // iOS can refuse to open the app from the share extension. The share then waits for the user.
    const unsubscribeFromForeground = services.system.subscribeToForeground(isForeground => {
      if (isForeground) receiveShare();
    });
    return () => {
      unsubscribeFromShares();
      unsubscribeFromForeground();
    };
  }, [services, shareInbox, showError]);
}

/** The user's own items and those that nobody has been shown, in order of arrival. */
export function useSharedItems(): SharedItem[] {
  const userId = useUserRuntime().session.user.id;
  const items = useStore(useAppRuntime().shareInbox.items.store, state => state.items);
  return useMemo(
    () => sortBySequence(items.filter(item => item.userId === null || item.userId === userId)),
    [items, userId]
  );
}

interface ShareRecipient {
  editorRoute: ScreenRoute;
  getAttachments(): Attachment[];
  appendTexts(fieldName: ShareTarget['textFieldName'], texts: string[]): void;
  /** Stores the draft with `attachments`. The editor shows a failure, and keeps the content. */
  saveAttachments(attachments: Attachment[]): Promise<void>;
}

/** Moves the user's shared items into an editor's draft when that editor is the chosen target. */
export function useShareDelivery(recipient: ShareRecipient): void {
  const { shareInbox } = useAppRuntime();
  const userId = useUserRuntime().session.user.id;
  const { showError } = useFeedback();

  async function moveItems({ textFieldName }: ShareTarget): Promise<void> {
    const items = sortBySequence(
      shareInbox.items.listItems().filter(item => item.userId === userId)
    );
    const texts = compact(items.map(item => item.text));
    const attachments = uniqBy(
      [...recipient.getAttachments(), ...compact(items.map(item => item.attachment))],
      attachment => attachment.id
    );
    const excessAttachments = attachments.slice(MAX_ATTACHMENT_COUNT);

    if (texts.length > 0) recipient.appendTexts(textFieldName, texts);
    await recipient.saveAttachments(attachments.slice(0, MAX_ATTACHMENT_COUNT));
    const movedItems = items.filter(
      ({ attachment }) => !attachment || !excessAttachments.includes(attachment)
    );
    await Promise.all(movedItems.map(item => shareInbox.items.removeItem(item.id)));
    if (excessAttachments.length > 0) {
      throw new AppError('shared_files_remain', `Exceeds ${MAX_ATTACHMENT_COUNT} attachments`);
    }
  }

  const deliverItems = useEffectEvent(() => {
    const { target } = shareInbox.store.getState();
    if (!target || !isEqual(target.editorRoute, recipient.editorRoute)) return;
    shareInbox.store.setState({ target: null });
    moveItems(target).catch(showError);
  });
  // A layout effect, so that the text is in the form before the rich text editor loads it.
  useLayoutEffect(() => {
    deliverItems();
    return shareInbox.store.subscribe(() => deliverItems());
  }, [shareInbox]);
}
