import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type { DriveProviderName } from '@kvist/contract/drives';
import sharp from 'sharp';

export interface DemoDriveEntry {
  id: string;
  name: string;
  parentId?: string;
  /** A file name in dev/documents, or in dev/illustrations for a photo. A directory has none. */
  source?: string;
}

export const DEMO_DRIVE_ENTRIES: Record<DriveProviderName, DemoDriveEntry[]> = {
  google: [
    { id: 'photos', name: 'Bilder från skogen' },
    { id: 'meeting', name: 'Föräldramöte.pptx', source: 'guardian-meeting.pptx' },
    { id: 'menu', name: 'Matsedel.xlsx', source: 'menu.xlsx' },
    { id: 'packing', name: 'Packlista för utflykt.docx', source: 'packing-list.docx' },
    { id: 'welcome', name: 'Välkommen till Ekorren.pdf', source: 'welcome.pdf' },
    { id: 'snail', parentId: 'photos', name: 'Snigeln.jpg', source: 'snail-magnifier.svg' },
    { id: 'tracks', parentId: 'photos', name: 'Spår i snön.jpg', source: 'animal-tracks.svg' },
  ],
  microsoft: [
    { id: 'science', name: 'NO' },
    { id: 'menu', name: 'Matsedel.xlsx', source: 'menu.xlsx' },
    { id: 'packing', name: 'Packlista för utflykt.docx', source: 'packing-list.docx' },
    { id: 'welcome', name: 'Välkommen till Ekorren.pdf', source: 'welcome.pdf' },
    { id: 'ice', parentId: 'science', name: 'Isexperiment.jpg', source: 'ice-experiment.svg' },
    { id: 'water', parentId: 'science', name: 'Kretslopp.jpg', source: 'water-cycle-poster.svg' },
  ],
};

export function isIllustration(source: string): boolean {
  return source.endsWith('.svg');
}

export function getDemoFilePath(source: string): string {
  const directory = isIllustration(source) ? 'illustrations' : 'documents';
  return fileURLToPath(new URL(`../${directory}/${source}`, import.meta.url));
}

export function readDemoFile(source: string): Promise<Buffer> {
  const filePath = getDemoFilePath(source);
  return isIllustration(source) ? sharp(filePath).jpeg().toBuffer() : readFile(filePath);
}
