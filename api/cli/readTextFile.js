import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';

import { OperatorError } from '../OperatorError.js';

/** Returns the UTF-8 text of a file or pipe without its BOM, or throws an OperatorError. */
export async function readTextFile(filePath, maxByteCount) {
  // `end` is inclusive, so an oversized file yields exactly one byte too many.
  const chunks = await createReadStream(filePath, { end: maxByteCount })
    .toArray()
    .catch((error) => {
      throw new OperatorError(`Cannot read ${filePath} (${error.code}).`);
    });
  const bytes = Buffer.concat(chunks);
  if (bytes.length > maxByteCount) {
    throw new OperatorError(`${filePath} is over ${maxByteCount.toLocaleString('en')} bytes.`);
  }
  if (!isUtf8(bytes)) throw new OperatorError(`${filePath} is not UTF-8 text. Save it as UTF-8.`);
  return new TextDecoder().decode(bytes);
}
