import { execSync } from 'node:child_process';

/** Runs the Expo CLI without a network and returns its standard output. */
export function runExpo(
  command: string,
  { cwd = '.', env = {} }: { cwd?: string; env?: Record<string, string> } = {},
): string {
  return execSync(`npx expo ${command}`, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CI: '1',
      ...env,
    },
  });
}
