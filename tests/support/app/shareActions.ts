import { act } from '@testing-library/react-native';

import { PDF_CONTENT } from '../factories/media';

export const SHARED_PDF = { fileName: 'Schema.pdf', mime: 'application/pdf', content: PDF_CONTENT };

/** Each of `files` holds the options of `createPickedFile`, which creates a photo by default. */
export async function shareItems(device, { files = [], texts = [] }) {
  const pickedFiles = await Promise.all(files.map(file => device.createPickedFile(file)));
  await act(async () => device.shares.sendShare({ files: pickedFiles, texts }));
}

export function sharePdf(device) {
  return shareItems(device, { files: [SHARED_PDF] });
}
