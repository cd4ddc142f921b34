import { requestFakePermission } from './permissions';
import type { PickedFile } from '../../src/services/device/files';
import type { PickerService } from '../../src/services/device/pickers';

export function toPickedFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), fileName: file.name, mime: file.type, bytes: file.size };
}

function pickFiles(accept: string): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    accept,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? [], toPickedFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserPickers: PickerService = {
  requestLibraryPermission: () => requestFakePermission('library'),
  pickPhotos: () => pickFiles('image/*'),
  listPendingPhotos: async () => [],
  pickDocuments: () => pickFiles(''),
};
