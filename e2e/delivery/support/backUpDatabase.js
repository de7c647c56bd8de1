import { withDatabase } from '../../../api/repositories/database.js';
import { createTestDatabase } from '../../../api/test/createTestDatabase.js';

/** Copies a test database and resolves to a function that replaces the database with that copy. */
export async function backUpDatabase(testContext, database) {
  const name = new URL(database.databaseUrl).pathname.slice(1);
  const backupName = `${name}_backup`;
  // PostgreSQL drops or renames a database only from a connection to another one.
  const adminDatabase = await createTestDatabase();
  const runQuery = (text) => withDatabase(adminDatabase.databaseUrl, (pool) => pool.query(text));
  testContext.after(async () => {
    await runQuery(`DROP DATABASE IF EXISTS ${backupName}`);
    await adminDatabase.drop();
  });

  // A template must have no connections while it is copied.
  await database.setConnectionsAllowed(false);
  await database.terminateConnections();
  await runQuery(`CREATE DATABASE ${backupName} TEMPLATE ${name}`);
  await database.setConnectionsAllowed(true);

  return async function restoreBackup() {
    await database.drop();
    await runQuery(`ALTER DATABASE ${backupName} RENAME TO ${name}`);
  };
}
