import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../..');

function listSourceFiles(path) {
  if (statSync(path).isFile()) {
    return [path];
  }
  return readdirSync(path)
    .filter((name) => name !== '__tests__')
    .flatMap((name) => listSourceFiles(join(path, name)));
}

/** Hashes the files and directories at `relativePaths` from the repository root, except tests. */
export function hashSourceFiles(relativePaths) {
  const hash = createHash('sha256');
  relativePaths
    .flatMap((relativePath) => listSourceFiles(join(REPOSITORY_DIRECTORY, relativePath)))
    .forEach((filePath) => hash.update(readFileSync(filePath)));
  return hash.digest('hex');
}
