import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { TextInput } from 'react-native';
import { createStore } from 'zustand';

import { createFakeAuthSession } from './fakeAuthSession';
import { createFakeDocuments } from './fakeDocuments';
import { createFakePush } from './fakePush';
import { createFakeShareService } from '../../../dev/fakes/shareService';
import { createImage } from '../factories/media';

export function createFakeStorage() {
  const values = new Map();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    listKeys: async prefix => [...values.keys()].filter(key => key.startsWith(prefix)),
  };
}

function createFakeFiles(temporaryFiles) {
  const contents = new Map();
  const files = {
    contents,
    documentDirectory: 'file:///documents-1/',
    async importFile(sourceUri, relativePath) {
      contents.set(
        relativePath,
        temporaryFiles.get(sourceUri) ??
          contents.get(sourceUri.replace(files.documentDirectory, ''))
      );
      return contents.get(relativePath).length;
    },
    getUri: relativePath => files.documentDirectory + relativePath,
    createFormPart: async ({ relativePath }) => new Blob([contents.get(relativePath)]),
    deleteFile: async relativePath => void contents.delete(relativePath),
  };
  return files;
}

function createFakeCamera(createPickedFile) {
  function Preview({ ref, onReady }) {
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);
    useImperativeHandle(ref, () => ({ takePhoto: createPickedFile }));
    return null;
  }
  return { requestPermission: jest.fn(async () => true), Preview };
}

/** In-memory DeviceServices. Passing the same device to renderApp again is an app restart. */
export function createFakeDevice() {
  const temporaryFiles = new Map();
  const files = createFakeFiles(temporaryFiles);
  const onlineStore = createStore(() => true);
  const foregroundStore = createStore(() => true);

  async function createPickedFile({ fileName = 'foto.jpg', mime = 'image/jpeg', content } = {}) {
    const uri = `file:///cache/${randomUUID()}`;
    temporaryFiles.set(uri, content ?? (await createImage().jpeg().toBuffer()));
    return { uri, fileName, mime };
  }

  return {
    createPickedFile,
    setOnline: onlineStore.setState,
    setForeground: foregroundStore.setState,

    camera: createFakeCamera(createPickedFile),
    dateTimePicker: {
      isDialog: true,
      Picker: ({ label, value, onChange }) => (
        <TextInput aria-label={label} value={value} onChangeText={onChange} />
      ),
    },
    dialogs: { confirm: jest.fn(async () => true) },
    documents: createFakeDocuments(files),
    files,
    images: { convertImage: jest.fn(async uri => uri), clearCache: jest.fn() },
    keystore: createFakeStorage(),
    network: {
      subscribe(listener) {
        listener(onlineStore.getState());
        return onlineStore.subscribe(listener);
      },
    },
    pickers: {
      requestLibraryPermission: jest.fn(async () => true),
      pickPhotos: jest.fn(async () => [await createPickedFile()]),
      listPendingPhotos: jest.fn(async () => []),
      pickDocuments: jest.fn(async () => []),
    },
    printer: {
      printHtml: jest.fn(async () => {}),
      printPdf: jest.fn(async () => {}),
      sharePdf: jest.fn(),
    },
    push: createFakePush(),
    authSession: createFakeAuthSession(),
    shares: createFakeShareService(),
    storage: createFakeStorage(),
    system: {
      listLanguageCodes: () => ['en'],
      openSettings: jest.fn(),
      openUrl: jest.fn(async () => {}),
      playHaptic: jest.fn(),
      setColorScheme: jest.fn(),
      subscribeToForeground: foregroundStore.subscribe,
    },
  };
}
