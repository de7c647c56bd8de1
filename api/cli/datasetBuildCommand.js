import { Command } from 'commander';

export function createDatasetBuildCommand() {
  return new Command('build')
    .description('build a dataset file and a problem report from the official files')
    .argument('<directory>', 'directory with the official files and an optional corrections.csv')
    .requiredOption('--output-file <file>', 'dataset to write; the report is written beside it')
    .action(async (directory, { outputFile }) => {
      // Loaded on demand, so that the other commands start without the importer's libraries.
      const { runDatasetBuild } = await import('../importer/runDatasetBuild.js');
      await runDatasetBuild(directory, outputFile);
    });
}
