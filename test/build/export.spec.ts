import { readFileSync, statSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'build/export';
const MAX_BYTECODE_BYTES = 10_000_000;

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

function getBundlePath(platform: string): string {
  const { fileMetadata } = readJson(`${OUTPUT_DIRECTORY}/metadata.json`);
  return `${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`;
}

test.beforeAll(() => {
  test.setTimeout(20 * 60_000);
  runExpo(
    `export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  );
});

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds the adapters and nothing simulated`, () => {
    const sources: string[] = readJson(
      `${getBundlePath(platform)}.map`,
    ).sources;

    expect(sources).toContain('/src/device/index.ts');
    expect(
      sources.filter(source =>
        /^\/(dev|test|bench)\/|node_modules\/(sql\.js|canvaskit-wasm|world-atlas)\//.test(
          source,
        ),
      ),
    ).toEqual([]);
  });

  test(`the ${platform} bytecode is under 10 MB`, () => {
    const sizeBytes = statSync(getBundlePath(platform)).size;
    console.log(`${platform} bytecode: ${(sizeBytes / 1e6).toFixed(2)} MB`);

    expect(sizeBytes).toBeLessThan(MAX_BYTECODE_BYTES);
  });
}
