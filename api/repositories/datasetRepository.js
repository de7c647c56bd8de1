const DATASET_COLUMNS = `
  id, version, institutions,
  unlisted_institutions AS "unlistedInstitutions", source_ids AS "sourceIds"`;

/** A dataset row holds several megabytes, so it gets longer than the pool's query timeout. */
const DATASET_READ_TIMEOUT_MS = 30_000;

/** Returns undefined before the first publication. */
export async function findCurrentDatasetId(database) {
  const { rows } = await database.query('SELECT id FROM datasets ORDER BY position DESC LIMIT 1');
  return rows[0]?.id;
}

/** Returns undefined before the first publication. */
export async function findCurrentDataset(database) {
  const { rows } = await database.query({
    text: `SELECT ${DATASET_COLUMNS} FROM datasets ORDER BY position DESC LIMIT 1`,
    query_timeout: DATASET_READ_TIMEOUT_MS,
  });
  return rows[0];
}

export async function findDatasetByVersion(database, version) {
  const { rows } = await database.query(
    `SELECT ${DATASET_COLUMNS} FROM datasets WHERE version = $1`,
    [version],
  );
  return rows[0];
}

/** Returns every publication without its institutions, newest first. */
export async function listDatasets(database) {
  const { rows } = await database.query(
    `SELECT version, published_at AS "publishedAt", restored_version AS "restoredVersion",
            counts_by_kind AS "countsByKind"
     FROM datasets ORDER BY position DESC`,
  );
  return rows;
}

export async function insertDataset(database, dataset) {
  await database.query(
    `INSERT INTO datasets (version, published_at, restored_version, counts_by_kind,
                           institutions, unlisted_institutions, source_ids)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [
      dataset.version,
      dataset.publishedAt,
      dataset.restoredVersion,
      JSON.stringify(dataset.countsByKind),
      JSON.stringify(dataset.institutions),
      JSON.stringify(dataset.unlistedInstitutions),
      JSON.stringify(dataset.sourceIds),
    ],
  );
}

export async function updateSourceIds(database, version, sourceIds) {
  await database.query('UPDATE datasets SET source_ids = $2 WHERE version = $1', [
    version,
    JSON.stringify(sourceIds),
  ]);
}
