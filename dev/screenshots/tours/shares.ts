import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { signIn, tapControl } from '../../automation/actions';
import { shareItems } from '../../automation/shares';
import type { Tour } from '../tour';

async function shareSampleItems(page: Page): Promise<void> {
  const photos = await Promise.all(
    ['snowman', 'baking', 'seedlings'].map(async name => ({
      name: `${name}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await sharp(`dev/illustrations/${name}.svg`).resize(320).jpeg().toBuffer(),
    }))
  );
  const pdf = await readFile('dev/documents/welcome.pdf');
  await shareItems(
    page,
    [
      ...photos,
      { name: 'Vinterfåglar.pdf', mimeType: 'application/pdf', buffer: pdf },
      { name: 'Pulka.mp4', mimeType: 'video/mp4', buffer: Buffer.from('video') },
    ],
    'https://example.se/vinterfaglar'
  );
  await page.getByText('Var vill du lägga det?').waitFor();
}

export const TOURS: Record<string, Tour> = {
  async shareAsStaff(page, capture) {
    await signIn(page, 'sara.lind');
    await shareSampleItems(page);
    await capture('share-chooser');
    await tapControl(page, /Nytt eller i en konversation/);
    await capture('share-threads');
    await tapControl(page, 'Tillbaka');
    await tapControl(page, /Välj vems lärlogg/);
    await capture('share-children');
    await tapControl(page, 'Otto Sjögren');
    await capture('share-editor');
  },

  async shareAsStudent(page, capture) {
    await signIn(page, 'hugo.berg');
    await shareSampleItems(page);
    await tapControl(page, /Välj uppgift/);
    await capture('share-assignments');
  },
};
