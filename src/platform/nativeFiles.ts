import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FilePicker, FileSharer } from './types';

// Both are in the cache directory. expo-document-picker copies each picked file to the first.
const PICKED_DIRECTORY_NAME = 'DocumentPicker';
const SHARED_DIRECTORY_NAME = 'Exports';

export const nativeFilePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    if (asset === undefined) return null;
    // React Native uploads the file that a part's `uri` names. The DOM's type allows only a Blob.
    const part = {
      uri: asset.uri,
      name: asset.name,
      type: asset.mimeType ?? 'application/octet-stream',
    };
    return {
      name: asset.name,
      byteCount: asset.size,
      appendToForm: (form, fieldName) => form.append(fieldName, part as unknown as Blob),
    };
  },
};

export const nativeFileSharer: FileSharer = {
  async shareTextFile({ name, mimeType, text }) {
    // The file outlives this call: on Android the receiving app reads it later.
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
    file.create({ overwrite: true, intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};

export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [PICKED_DIRECTORY_NAME, SHARED_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
