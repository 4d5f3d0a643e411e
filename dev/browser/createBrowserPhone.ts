import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';

import { createSimulatedPhone } from '~dev/services';
import { createSimulatedImaging } from '~dev/services/imaging';
import type { SharedFile } from '~dev/services/sharing';
import { createSimulator, simulatorStateSchema } from '~dev/simulator/state';

import { chooseBrowserFile } from './chooseBrowserFile';

const STAMP_FONTS = { Inter_500Medium, Inter_600SemiBold };

async function loadFont(name: keyof typeof STAMP_FONTS): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(STAMP_FONTS[name]).uri);
  return new Uint8Array(await response.arrayBuffer());
}

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], { type: mimeType }),
  );
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Takes the simulator's initial state from the page's URL parameters. */
export function createBrowserPhone() {
  const parameters = Object.fromEntries(new URLSearchParams(location.search));

  return createSimulatedPhone(
    createSimulator(simulatorStateSchema.parse(parameters)),
    {
      textStore: localStorage,
      imaging: createSimulatedImaging({
        wasmLocation: '/canvaskit.wasm',
        loadFont,
      }),
      chooseFile: chooseBrowserFile,
      receiveSharedFile: downloadFile,
    },
  );
}
