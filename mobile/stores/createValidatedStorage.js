/** Copies `text` to the first unused `<key>.backup.<number>`, unless a backup already equals it. */
async function backUpValue(keyValueStorage, key, text, backupNumber = 1) {
  const backupKey = `${key}.backup.${backupNumber}`;
  const backupText = await keyValueStorage.getItem(backupKey);
  if (backupText === null) {
    await keyValueStorage.setItem(backupKey, text);
  } else if (backupText !== text) {
    await backUpValue(keyValueStorage, key, text, backupNumber + 1);
  }
}

/**
 * Creates the zustand `PersistStorage` of one store. It never replaces a stored value that it has
 * neither loaded nor backed up: after a failed read or backup, writes reject until the next launch.
 */
export function createValidatedStorage({ keyValueStorage, storageStatus, valueSchema }) {
  const { reportReadOnlyKey, reportUnreadableKey, reportWriteError } = storageStatus.getState();
  let isWritable = false;

  async function readValue(key) {
    const text = await keyValueStorage.getItem(key);
    if (text === null) return null;
    try {
      return valueSchema.parse(JSON.parse(text));
    } catch {
      await backUpValue(keyValueStorage, key, text);
      reportUnreadableKey(key);
      return null;
    }
  }

  async function writeValue(key, value) {
    if (!isWritable) throw new Error(`Storage key "${key}" is read-only because its read failed.`);
    await keyValueStorage.setItem(key, JSON.stringify(value));
  }

  return {
    async getItem(key) {
      try {
        const value = await readValue(key);
        isWritable = true;
        return value;
      } catch {
        reportReadOnlyKey(key);
        return null;
      }
    },

    setItem(key, value) {
      const pendingWrite = writeValue(key, value);
      // This marks the rejection as handled, so callers are free to ignore the returned promise.
      pendingWrite.catch(reportWriteError);
      return pendingWrite;
    },
  };
}
