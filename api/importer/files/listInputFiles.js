import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { OperatorError } from '../../OperatorError.js';

/** Hidden files, Excel's lock files, and the metadata of Windows Explorer, Finder and WSL. */
const SYSTEM_FILE_NAME = /^(\.|~\$|thumbs\.db$|desktop\.ini$|icon\r$)|:zone\.identifier$/i;

/** Returns the sorted paths of the files in `directory`, without subdirectories and system files. */
export async function listInputFiles(directory) {
  const entries = await readdir(directory, { withFileTypes: true }).catch((error) => {
    throw new OperatorError(`Cannot read directory ${directory}: ${error.code}`, { cause: error });
  });
  return entries
    .filter((entry) => !entry.isDirectory() && !SYSTEM_FILE_NAME.test(entry.name))
    .map((entry) => path.join(directory, entry.name))
    .sort();
}
