import { toPickedFile } from './pickers';
import type { ShareService } from '../../src/services/device/shares';
import { createFakeShareService } from '../fakes/shareService';

/** Treats files, text or a link that are dropped on the page as a share from another app. */
export function createBrowserShares(): ShareService {
  const shares = createFakeShareService();
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', event => {
    if (event.defaultPrevented || !event.dataTransfer) return;
    event.preventDefault();
    shares.sendShare({
      files: Array.from(event.dataTransfer.files, toPickedFile),
      texts: [event.dataTransfer.getData('text/plain')],
    });
  });
  return shares;
}
