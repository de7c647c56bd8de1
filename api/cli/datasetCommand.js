import { INSTITUTION_KINDS } from '@baeumgil/core';
import { Command } from 'commander';

import {
  MAX_REMOVAL_PERCENT,
  publishDataset,
  rollBackDataset,
} from '../datasets/publishDataset.js';
import { formatKoreanDateTime } from '../koreanTime.js';
import { OperatorError } from '../OperatorError.js';
import { listDatasets } from '../repositories/datasetRepository.js';
import { createDatasetBuildCommand } from './datasetBuildCommand.js';
import { formatDiff, MAX_SECTION_ENTRY_COUNT } from './formatDiff.js';
import { readTextFile } from './readTextFile.js';
import { withOperatorDatabase } from './withOperatorDatabase.js';

/** Over ten times the national dataset, even when indented. */
const MAX_DATASET_BYTE_COUNT = 100_000_000;

async function readDatasetFile(filePath) {
  const text = await readTextFile(filePath, MAX_DATASET_BYTE_COUNT);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`${filePath} is not valid JSON: ${JSON.stringify(error.message)}.`);
  }
}

function getPublishOptions({ dryRun, allowRemovals, verbose }) {
  return {
    isDryRun: dryRun,
    shouldAllowRemovals: allowRemovals,
    onDiff: (diff) => console.log(formatDiff(diff, { isVerbose: verbose })),
  };
}

function printResult({ status, version }) {
  const messagesByStatus = {
    published: `Published version ${version}.`,
    unchanged: `No changes; version ${version} stays current.`,
    dryRun: `Dry run: nothing was stored. The version would be ${version}.`,
  };
  console.log(messagesByStatus[status]);
}

async function runPublish(filePath, flags) {
  const dataset = await readDatasetFile(filePath);
  const options = getPublishOptions(flags);
  printResult(
    await withOperatorDatabase((pool) => publishDataset(pool, dataset?.institutions, options)),
  );
}

async function runRollback(version, flags) {
  const options = getPublishOptions(flags);
  printResult(await withOperatorDatabase((pool) => rollBackDataset(pool, version, options)));
}

function formatDatasetRow({ version, publishedAt, countsByKind, restoredVersion }, index) {
  const columns = [
    version.padEnd('YYYY-MM-DD.NN'.length),
    `${formatKoreanDateTime(publishedAt)} KST`,
    INSTITUTION_KINDS.map((kind) => `${kind} ${countsByKind[kind] ?? 0}`).join(', '),
  ];
  if (restoredVersion) columns.push(`(rollback to ${restoredVersion})`);
  if (index === 0) columns.push('(current)');
  return columns.join('  ');
}

async function runList() {
  const datasets = await withOperatorDatabase(listDatasets);
  console.log(datasets.map(formatDatasetRow).join('\n') || 'No dataset is published.');
}

function createPublishingCommand(name) {
  return new Command(name)
    .option('--dry-run', 'print the changes and store nothing')
    .option('--verbose', `list every change, not the first ${MAX_SECTION_ENTRY_COUNT} of a type`);
}

export function createDatasetCommand() {
  return new Command('dataset')
    .description('build, publish and roll back institution data')
    .addCommand(createDatasetBuildCommand())
    .addCommand(
      createPublishingCommand('publish')
        .description('validate a dataset file and make it the current version')
        .argument('<file>', 'JSON file with an "institutions" array')
        .option('--allow-removals', `permit removing over ${MAX_REMOVAL_PERCENT}% of a kind`)
        .action(runPublish),
    )
    .addCommand(new Command('list').description('list versions, newest first').action(runList))
    .addCommand(
      createPublishingCommand('rollback')
        .description('publish the data of an earlier version again')
        .argument('<version>', 'a version from "dataset list"')
        .action(runRollback),
    );
}
