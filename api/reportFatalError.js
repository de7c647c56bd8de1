import pg from 'pg';

import { OperatorError } from './OperatorError.js';

/** Prints `error` and sets exit code 1. Only an error that points to a defect gets its stack. */
export function reportFatalError(error) {
  if (error instanceof OperatorError) {
    console.error(`error: ${error.message}`);
  } else if (error instanceof pg.DatabaseError) {
    console.error(`error: PostgreSQL reported: ${error.message} (SQLSTATE ${error.code}).`);
  } else {
    console.error(error);
  }
  process.exitCode = 1;
}
