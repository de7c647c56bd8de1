import { execFileSync } from 'node:child_process';

/** The project uses no hosted Expo service, so the CLI needs no account and no internet access. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs one Expo CLI command to completion; throws if it fails. */
export function runExpo(projectDirectory, args) {
  execFileSync('npx', ['expo', ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
}
