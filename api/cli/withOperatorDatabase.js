import { readDatabaseUrl } from '../config.js';
import { withDatabase } from '../repositories/database.js';

/** Runs `callback(pool)` on the database at DATABASE_URL, after applying pending migrations. */
export function withOperatorDatabase(callback) {
  return withDatabase(readDatabaseUrl(process.env), callback);
}
