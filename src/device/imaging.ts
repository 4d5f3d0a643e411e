import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { ImagingService } from '~/services/imaging';

async function readAssetBytes(moduleId: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(moduleId).downloadAsync();
  return new File(localUri ?? uri).bytes();
}

export const imagingService: ImagingService = {
  loadSkia: async () => require('@shopify/react-native-skia'),

  loadStampFonts: async () => ({
    title: await readAssetBytes(Inter_700Bold),
    body: await readAssetBytes(Inter_500Medium),
  }),
};
