import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');

/** Returns DATA_DIRECTORY resolved against the repository root, or null if it is unset or empty. */
export function resolveDataDirectory({ DATA_DIRECTORY }) {
  return DATA_DIRECTORY ? path.resolve(ROOT_DIRECTORY, DATA_DIRECTORY) : null;
}
