import { OperatorError } from './OperatorError.js';

/** Prints `error`, with its stack unless it is an OperatorError, and sets exit code 1. */
export function reportFatalError(error) {
  console.error(error instanceof OperatorError ? `error: ${error.message}` : error);
  process.exitCode = 1;
}
