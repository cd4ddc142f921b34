import { expoAuthSession, type AuthSessionService } from './authSession';
import { expoCamera, type CameraService } from './camera';
import { nativeDateTimePicker, type DateTimePickerService } from './dateTimePicker';
import { nativeDialogs, type DialogService } from './dialogs';
import { expoDocuments, type DocumentService } from './documents';
import { expoFiles, type FileService } from './files';
import { expoImages, type ImageService } from './images';
import { expoKeystore } from './keystore';
import { createNetInfoNetwork, type NetworkService } from './network';
import { expoPickers, type PickerService } from './pickers';
import { expoPrinter, type PrinterService } from './printer';
import { expoPush, type PushService } from './push';
import { expoShares, type ShareService } from './shares';
import { asyncStorage } from './storage';
import { expoSystem, type SystemService } from './system';
import type { KeyValueStorage, SecureStorage } from '../../types/storage';

export interface DeviceServices {
  camera: CameraService;
  dateTimePicker: DateTimePickerService;
  dialogs: DialogService;
  documents: DocumentService;
  files: FileService;
  images: ImageService;
  keystore: SecureStorage;
  network: NetworkService;
  pickers: PickerService;
  printer: PrinterService;
  push: PushService;
  authSession: AuthSessionService;
  shares: ShareService;
  storage: KeyValueStorage;
  system: SystemService;
}

export function createExpoDeviceServices(apiUrl: string): DeviceServices {
  return {
    camera: expoCamera,
    dateTimePicker: nativeDateTimePicker,
    dialogs: nativeDialogs,
    documents: expoDocuments,
    files: expoFiles,
    images: expoImages,
    keystore: expoKeystore,
    network: createNetInfoNetwork(apiUrl),
    pickers: expoPickers,
    printer: expoPrinter,
    push: expoPush,
    authSession: expoAuthSession,
    shares: expoShares,
    storage: asyncStorage,
    system: expoSystem,
  };
}
