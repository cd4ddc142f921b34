import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PickedFile } from './files';

/** A cancelled picker resolves to an empty list. */
export interface PickerService {
  requestLibraryPermission(): Promise<boolean>;
  pickPhotos(selectionLimit: number): Promise<PickedFile[]>;
  /** Returns the photos that were picked while Android had killed the app. */
  listPendingPhotos(): Promise<PickedFile[]>;
  pickDocuments(): Promise<PickedFile[]>;
}

function toPickedFiles({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    fileName: fileName ?? 'foto.jpg',
    mime: mimeType ?? 'image/jpeg',
  }));
}

export const expoPickers: PickerService = {
  async requestLibraryPermission() {
    // Android's photo picker needs no permission, and the manifest declares none.
    if (Platform.OS === 'android') return true;
    return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
  },
  async pickPhotos(selectionLimit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });
    return toPickedFiles(result);
  },
  async listPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickedFiles(result) : [];
  },
  async pickDocuments() {
    const { assets } = await DocumentPicker.getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
      uri,
      fileName: name,
      mime: mimeType ?? 'application/octet-stream',
      bytes: size,
    }));
  },
};
