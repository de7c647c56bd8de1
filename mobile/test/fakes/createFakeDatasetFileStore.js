export function createFakeDatasetFileStore(initialText = null) {
  let storedText = initialText;
  return {
    readText: jest.fn(async () => storedText),
    writeText: jest.fn(async (text) => {
      storedText = text;
    }),
  };
}
