import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPickerService } from '~/services/documentPicker';

function deleteTemporaryCopy(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The copy is in the temporary directory, which iOS also purges.
  }
}

export const documentPickerService: DocumentPickerService = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({
      // Neither platform registers a MIME type for GPX, so a narrower filter would disable those files.
      type: '*/*',
      // The copy would be made before the caller can refuse the size.
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    if (!asset) return null;

    return {
      sizeBytes: asset.size ?? null,
      readBytes: async () => new File(asset.uri).bytes(),
      release() {
        // The iOS picker always returns a copy. The Android URI is the user's own document.
        if (Platform.OS === 'ios') deleteTemporaryCopy(asset.uri);
      },
    };
  },
};
