import { z } from 'zod';

const FILE_FORMAT_VERSION = 1;

// The records were validated on download. Validating them again would dominate the launch time.
const fileEnvelopeSchema = z.object({
  formatVersion: z.literal(FILE_FORMAT_VERSION),
  version: z.string(),
  institutions: z.custom((value) => Array.isArray(value) && value.length > 0),
});

/** Resolves to the cached dataset, or to null if it is missing, corrupt or in another format. */
export async function readDatasetFile(datasetFileStore) {
  try {
    const text = await datasetFileStore.readText();
    return text === null ? null : fileEnvelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Resolves to whether `dataset` was saved. A failure leaves the previous file in place. */
export async function writeDatasetFile(datasetFileStore, { version, institutions }) {
  const fetchedAt = new Date().toISOString();
  try {
    await datasetFileStore.writeText(
      JSON.stringify({ formatVersion: FILE_FORMAT_VERSION, version, fetchedAt, institutions }),
    );
    return true;
  } catch {
    return false;
  }
}
