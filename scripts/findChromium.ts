import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);

  if (executablePath === undefined) {
    throw new Error(
      `none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH to the executable`,
    );
  }
  return executablePath;
}
