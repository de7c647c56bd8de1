import { Directory, File, Paths } from 'expo-file-system';

const TEMP_FILE_NAME = 'download.tmp';
const FILE_NAME_PATTERN = /^institutions-(\d+)\.json$/;

const getFileName = (sequenceNumber) => `institutions-${sequenceNumber}.json`;

// Not the cache directory: the system may purge it, and the app must work offline.
const getDirectory = () => new Directory(Paths.document, 'dataset');

/** Returns the highest sequence number among the complete files, or 0 if there is none. */
function getLatestSequenceNumber(directory) {
  const entries = directory.exists ? directory.list() : [];
  return Math.max(0, ...entries.map(({ name }) => Number(FILE_NAME_PATTERN.exec(name)?.[1] ?? 0)));
}

function deleteOtherFiles(directory, keptFileName) {
  for (const entry of directory.list()) {
    if (entry.name !== keptFileName) entry.delete();
  }
}

export const datasetFileStore = {
  /** Resolves to the text of the last completed write, or to null if there is none. */
  async readText() {
    const directory = getDirectory();
    const sequenceNumber = getLatestSequenceNumber(directory);
    return sequenceNumber === 0 ? null : new File(directory, getFileName(sequenceNumber)).text();
  },

  /**
   * Replaces the stored text, or rejects and keeps it. The temp file is renamed to an unused name
   * because an overwriting `move` deletes its destination first and so is not atomic.
   */
  async writeText(text) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    let sequenceNumber = getLatestSequenceNumber(directory);
    const tempFile = new File(directory, TEMP_FILE_NAME);
    try {
      tempFile.write(text);
      tempFile.rename(getFileName(sequenceNumber + 1));
      sequenceNumber += 1;
    } finally {
      // After a failure this deletes the partial files. Android 7 renames by copying, so a full
      // disk can leave one under the new name too.
      deleteOtherFiles(directory, getFileName(sequenceNumber));
    }
  },
};
