import assert from 'node:assert/strict';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, beforeEach, describe, it } from 'node:test';

import { buildCenterRow } from '../../importer/test/rowBuilders.js';
import { createTemporaryDirectory, writeSourceFiles } from '../../importer/test/sourceFixture.js';
import { runOperator } from '../../test/runOperator.js';

describe('dataset build', () => {
  let temporaryDirectory;
  const resolvePath = (relativePath) => path.join(temporaryDirectory, relativePath);

  function runBuild(outputFile, directory = 'input') {
    const pathArguments = [resolvePath(directory), '--output-file', resolvePath(outputFile)];
    return runOperator(['dataset', 'build', ...pathArguments], { databaseUrl: undefined });
  }

  beforeEach(async () => {
    temporaryDirectory = await createTemporaryDirectory();
    await mkdir(resolvePath('input'));
    await writeSourceFiles(resolvePath('input'), { centers: [buildCenterRow()] });
  });

  afterEach(() => rm(temporaryDirectory, { recursive: true }));

  it('writes the dataset and its report into a new directory', async () => {
    await runBuild('output/data.json');

    assert.deepEqual(await readdir(resolvePath('output')), ['data.json', 'data.report.csv']);
    const dataset = JSON.parse(await readFile(resolvePath('output/data.json')));
    assert.equal(dataset.institutions.length, 7);
  });

  it('prints the institution counts', async () => {
    const { stdout } = await runBuild('data.json');

    assert.match(stdout, /3 {2}schools with special classes \(3 with coordinates\)/);
    assert.match(stdout, /2 {2}support centres \(1 with coordinates\)/);
  });

  it('prints a summary of problems', async () => {
    const { stdout } = await runBuild('data.json');

    assert.match(stdout, /1 {2}Listed without a map pin \[missing-coordinates\]/);
  });

  it('writes the same bytes for the same input', async () => {
    await runBuild('first.json');
    await runBuild('second.json');

    const expected = await readFile(resolvePath('first.json'));
    assert.deepEqual(await readFile(resolvePath('second.json')), expected);
  });

  it('writes nothing when an input file is unusable', async () => {
    await writeFile(resolvePath('input/notes.txt'), 'notes');

    const { exitCode, stderr } = await runBuild('data.json');

    assert.equal(exitCode, 1);
    assert.match(stderr, /Unrecognised file notes\.txt/);
    assert.deepEqual(await readdir(temporaryDirectory), ['input']);
  });

  it('refuses to write among the input files', async () => {
    const { stderr } = await runBuild('input/data.json');

    assert.match(stderr, /--output-file must be outside .*input/);
  });

  it('names a directory that does not exist', async () => {
    const { stderr } = await runBuild('data.json', 'absent');

    assert.match(stderr, /Cannot read directory .*absent: ENOENT/);
  });
});
