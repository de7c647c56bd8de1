import { coalesceCalls } from '../coalesceCalls.js';
import { pingDatabase } from '../repositories/database.js';
import { throwDatabaseUnavailable } from './errors.js';

export function createHealthHandler(pool) {
  // The route has no rate limit, so concurrent requests share one query.
  const checkDatabase = coalesceCalls(() => pingDatabase(pool));

  return async (_request, response) => {
    await checkDatabase().catch(throwDatabaseUnavailable);
    response.json({ status: 'ok' });
  };
}
