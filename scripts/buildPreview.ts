import { execSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/preview';

// A production build of the dev entry, at the paths under which the dev server serves it.
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
cpSync('dev/preview', OUTPUT_DIRECTORY, { recursive: true, dereference: true });
execSync(
  `expo export:embed --platform web --entry-file dev/index.tsx --dev false --minify false --bundle-output ${OUTPUT_DIRECTORY}/dev/index.bundle --assets-dest ${OUTPUT_DIRECTORY}`,
  { stdio: 'inherit' },
);
