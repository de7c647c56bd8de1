import initSqlJs from 'sql.js';

// Small pages leave less unused space after each tile than SQLite's default of 4,096 bytes.
const SCHEMA_SQL = `
  PRAGMA page_size = 1024;
  CREATE TABLE metadata (name TEXT, value TEXT);
  CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
  CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);
`;

/** Resolves to the bytes of an MBTiles file. `tiles` is `[{z, x, y, data}]` in XYZ coordinates. */
export async function encodeMbtiles(tiles, metadata) {
  const { Database } = await initSqlJs();
  const database = new Database();
  try {
    database.run(SCHEMA_SQL);
    database.run('BEGIN');
    for (const [name, value] of Object.entries(metadata)) {
      database.run('INSERT INTO metadata VALUES (?, ?)', [name, String(value)]);
    }
    for (const { z, x, y, data } of tiles) {
      // MBTiles counts rows from the south.
      database.run('INSERT INTO tiles VALUES (?, ?, ?, ?)', [z, x, 2 ** z - 1 - y, data]);
    }
    database.run('COMMIT');
    return database.export();
  } finally {
    database.close();
  }
}
