// jest-expo backs expo-file-system with the in-memory native module that the library ships.

import { Directory, File, Paths } from 'expo-file-system';

import { datasetFileStore } from '../datasetFileStore.js';

const directory = new Directory(Paths.document, 'dataset');

const listFileNames = () => directory.list().map(({ name }) => name);

function createFiles(textsByFileName) {
  directory.create();
  for (const [fileName, text] of Object.entries(textsByFileName)) {
    new File(directory, fileName).write(text);
  }
}

afterEach(() => {
  jest.restoreAllMocks();
  if (directory.exists) directory.delete();
});

it('reads null before the first write', async () => {
  expect(await datasetFileStore.readText()).toBeNull();
});

it('reads the text of the last write', async () => {
  await datasetFileStore.writeText('첫 번째');
  await datasetFileStore.writeText('두 번째');

  expect(await datasetFileStore.readText()).toBe('두 번째');
});

it('ignores the temp file of an interrupted write', async () => {
  createFiles({ 'institutions-1.json': 'complete', 'download.tmp': 'partial' });

  expect(await datasetFileStore.readText()).toBe('complete');
});

it('reads the newer file when the app stopped before deleting the older one', async () => {
  createFiles({ 'institutions-10.json': 'newer', 'institutions-9.json': 'older' });

  expect(await datasetFileStore.readText()).toBe('newer');
});

it('leaves one file after a write', async () => {
  createFiles({ 'institutions-1.json': 'a', 'institutions-2.json': 'b', 'download.tmp': 'c' });

  await datasetFileStore.writeText('next');

  expect(listFileNames()).toEqual(['institutions-3.json']);
});

it.each(['write', 'rename'])('leaves only the previous file when %s fails', async (methodName) => {
  await datasetFileStore.writeText('previous');
  jest.spyOn(File.prototype, methodName).mockImplementation(function failWithPartialFile() {
    this.create({ overwrite: true });
    throw new Error('No space left on device');
  });

  await expect(datasetFileStore.writeText('next')).rejects.toThrow('No space left on device');

  expect(listFileNames()).toEqual(['institutions-1.json']);
  expect(await datasetFileStore.readText()).toBe('previous');
});

it('keeps the previous text when a rename fails after copying part of the file', async () => {
  await datasetFileStore.writeText('previous');
  jest.spyOn(File.prototype, 'rename').mockImplementation((fileName) => {
    new File(directory, fileName).write('partial');
    throw new Error('No space left on device');
  });

  await expect(datasetFileStore.writeText('next')).rejects.toThrow('No space left on device');

  expect(await datasetFileStore.readText()).toBe('previous');
});
