import { readFile } from 'node:fs/promises';
import { TextDecoder } from 'node:util';

import { createSimulatedImaging } from '~dev/services/imaging';

// CanvasKit decodes UTF-16, which the TextDecoder that jest-expo installs does not support.
Object.assign(globalThis, { TextDecoder });

/** CanvasKit and Inter from node_modules, loaded once per process or test file. */
export const nodeImaging = createSimulatedImaging({
  wasmLocation: require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),

  async loadFont(name) {
    const weight = name.replace('Inter_', '');
    const path = require.resolve(
      `@expo-google-fonts/inter/${weight}/${name}.ttf`,
    );
    return new Uint8Array(await readFile(path));
  },
});

/** For tests and benchmarks that draw or decode an image themselves. */
export const loadSkia = () => nodeImaging.runOperation(skia => skia, null);
