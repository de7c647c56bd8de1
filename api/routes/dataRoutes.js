import { requireDataset } from './requireDataset.js';

/** Smallest first. The client's own order is ignored, because clients list gzip before br. */
const COMPRESSED_ENCODINGS = ['br', 'gzip'];

export function createVersionHandler(datasetCache) {
  return (_request, response) => {
    response.json({ version: requireDataset(datasetCache).version });
  };
}

export function createDatasetHandler(datasetCache) {
  return (request, response) => {
    const { etag, bodiesByEncoding } = requireDataset(datasetCache);
    const encoding = COMPRESSED_ENCODINGS.find((name) => request.acceptsEncodings(name));
    if (encoding) response.set('Content-Encoding', encoding);
    // `send` answers 304 when If-None-Match holds the ETag.
    response
      .set({ ETag: etag, 'Cache-Control': 'no-cache', Vary: 'Accept-Encoding' })
      .type('json')
      .send(bodiesByEncoding[encoding ?? 'identity']);
  };
}
