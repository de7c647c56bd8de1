import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { OperatorError } from '../OperatorError.js';
import { buildDataset } from './buildDataset.js';
import { formatReportCsv } from './report/formatReportCsv.js';
import { formatSummary } from './report/formatSummary.js';

/** One institution per line, so that `grep` finds an id and `diff` compares two builds. */
function formatDatasetJson(institutions) {
  const lines = institutions.map((institution) => JSON.stringify(institution));
  return `{"institutions":[\n${lines.join(',\n')}\n]}\n`;
}

async function writeFileAtomically(filePath, text) {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  try {
    await writeFile(temporaryPath, text);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Builds `directory`, writes `outputFile` with its report beside it, and prints a summary. */
export async function runDatasetBuild(directory, outputFile) {
  const { dir: outputDirectory, name: outputName } = path.parse(path.resolve(outputFile));
  const reportFile = path.join(outputDirectory, `${outputName}.report.csv`);
  if (outputDirectory === path.resolve(directory)) {
    throw new OperatorError(
      `--output-file must be outside ${directory}, because every file there is read as input.`,
    );
  }

  const { institutions, problems } = await buildDataset(directory);

  try {
    await mkdir(outputDirectory, { recursive: true });
    // The report comes first: while Excel locks it, the build fails with the old dataset intact.
    await writeFileAtomically(reportFile, formatReportCsv(problems));
    await writeFileAtomically(outputFile, formatDatasetJson(institutions));
  } catch (error) {
    throw new OperatorError(`Cannot write the output: ${error.message}`, { cause: error });
  }
  console.log(formatSummary({ institutions, problems }));
  console.log(`Dataset: ${path.resolve(outputFile)}\nReport: ${reportFile}`);
}
