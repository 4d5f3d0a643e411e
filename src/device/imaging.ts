import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { createSkiaContext, selectSkiaExports } from '~/lib/photos/skiaContext';
import type { ImagingService } from '~/services/imaging';

async function readAssetBytes(moduleId: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(moduleId).downloadAsync();
  return new File(localUri ?? uri).bytes();
}

const loadStampFonts = async () => ({
  title: await readAssetBytes(Inter_600SemiBold),
  body: await readAssetBytes(Inter_500Medium),
});

// Skia's cache of host functions has no lock, so this thread only holds Skia's objects and never calls them.
async function startWorker() {
  const fonts = await loadStampFonts();
  const module = selectSkiaExports(require('@shopify/react-native-skia'));
  const runtime = createWorkletRuntime({ name: 'imaging' });
  const skia = await runOnRuntimeAsync(
    runtime,
    createSkiaContext,
    module,
    fonts,
  );
  return { runtime, skia };
}

let worker: ReturnType<typeof startWorker> | undefined;

export const imagingService: ImagingService = {
  loadStampFonts,

  async runOperation(operation, input) {
    worker ??= startWorker().catch(error => {
      worker = undefined;
      throw error;
    });
    const { runtime, skia } = await worker;
    return runOnRuntimeAsync(runtime, operation, skia, input);
  },
};
