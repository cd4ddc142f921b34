import { createBrowserAuthSession } from './authSession';
import { fakeCamera } from './camera';
import { browserDateTimePicker } from './dateTimePicker';
import { browserDialogs } from './dialogs';
import { browserDocuments } from './documents';
import { createBrowserFiles } from './files';
import { browserImages } from './images';
import { browserPickers } from './pickers';
import { browserPrinter } from './printer';
import { createBrowserPush } from './push';
import { createBrowserShares } from './shares';
import { browserSystem } from './system';
import type { DeviceServices } from '../../src/services/device/deviceServices';
import type { NetworkService } from '../../src/services/device/network';
import { asyncStorage } from '../../src/services/device/storage';
import type { SecureStorage } from '../../src/types/storage';

const fakeKeystore: SecureStorage = {
  getItem: key => asyncStorage.getItem(`keystore/${key}`),
  setItem: (key, value) => asyncStorage.setItem(`keystore/${key}`, value),
  removeItem: key => asyncStorage.removeItem(`keystore/${key}`),
};

const browserNetwork: NetworkService = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), controller);
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export async function createBrowserServices(): Promise<DeviceServices> {
  return {
    camera: fakeCamera,
    dateTimePicker: browserDateTimePicker,
    dialogs: browserDialogs,
    documents: browserDocuments,
    files: await createBrowserFiles(),
    images: browserImages,
    keystore: fakeKeystore,
    network: browserNetwork,
    pickers: browserPickers,
    printer: browserPrinter,
    push: createBrowserPush(),
    authSession: createBrowserAuthSession(),
    shares: createBrowserShares(),
    storage: asyncStorage,
    system: browserSystem,
  };
}
