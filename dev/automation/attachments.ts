import type { FileChooser, Page } from '@playwright/test';

import { signIn, tapControl } from './actions';

export async function openEmptyPostEditor(page: Page): Promise<void> {
  await signIn(page, 'sara.lind');
  await tapControl(page, /Dokumentera nu/);
  await tapControl(page, 'Klar');
}

export async function attachFiles(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0]
): Promise<void> {
  await tapControl(page, 'Lägg till');
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Välj en fil');
  await (await fileChooser).setFiles(files);
}
