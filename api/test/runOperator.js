import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const OPERATOR_PATH = fileURLToPath(new URL('../cli/operator.js', import.meta.url));

/** Runs the operator command line and resolves with `{exitCode, stdout, stderr}`. */
export function runOperator(commandArguments, { databaseUrl, environment }) {
  const env = { ...process.env, DATABASE_URL: databaseUrl, ...environment };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [OPERATOR_PATH, ...commandArguments],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
