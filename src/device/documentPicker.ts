import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { logError } from '~/lib/diagnostics/logError';
import type { DocumentPickerService } from '~/services/documentPicker';

export const documentPickerService: DocumentPickerService = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({
      // Providers label GPX with many MIME types, so a narrower filter would disable some files.
      type: '*/*',
      // The copy would be made before the caller can refuse the size.
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    if (!asset) return null;

    return { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null };
  },

  // Streams and file handles throw for the content URIs of mail clients and messengers.
  readDocument: async ({ uri }) => new File(uri).bytes(),

  releaseDocument({ uri }) {
    // iOS hands over a copy, from the picker and from other apps. The Android URI is the user's own document.
    if (Platform.OS !== 'ios') return;
    try {
      new File(uri).delete();
    } catch (error) {
      logError('releaseDocument', error);
    }
  },
};
