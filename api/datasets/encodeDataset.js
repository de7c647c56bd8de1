import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const compressGzip = promisify(zlib.gzip);
const compressBrotli = promisify(zlib.brotliCompress);

/** Qualities 10 and 11 would delay each start and publication by several seconds. */
const BROTLI_QUALITY = 9;

/** Returns the ETag and the body of `GET /data/institutions.json` in each content encoding. */
export async function encodeDataset({ version, institutions }) {
  const identity = Buffer.from(JSON.stringify({ version, institutions }));
  const [gzip, br] = await Promise.all([
    compressGzip(identity, { level: zlib.constants.Z_BEST_COMPRESSION }),
    compressBrotli(identity, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } }),
  ]);
  return {
    // Weak, because the encodings share it.
    etag: `W/"${createHash('sha256').update(identity).digest('base64url')}"`,
    bodiesByEncoding: { identity, gzip, br },
  };
}
