const IS_RETRACTED = `
  EXISTS (SELECT FROM notice_events WHERE notice_id = notices.id AND type = 'retraction')`;

/** Returns the log from `firstPosition` (inclusive) to its end, each event with its notice. */
export async function listNoticeEvents(database, firstPosition) {
  const { rows } = await database.query(
    `SELECT position, cursor, type, created_at AS "createdAt",
            id, source, region, center_id AS "centerId", title, body, sent_at AS "sentAt"
     FROM notice_events JOIN notices ON notices.id = notice_id
     WHERE position >= $1 ORDER BY position`,
    [firstPosition],
  );
  return rows.map(({ position, cursor, type, createdAt, ...notice }) => ({
    position,
    cursor,
    type,
    createdAt,
    notice: { ...notice, sentAt: notice.sentAt.toISOString() },
  }));
}

/** `client` must be inside `withWriteTransaction`. */
export async function insertPublication(client, { publicationId, notices }) {
  await client.query(
    `WITH inserted AS (
       INSERT INTO notices (id, publication_id, source, region, center_id, title, body, sent_at)
       SELECT id, $1, source, region, "centerId", title, body, "sentAt"
       FROM json_to_recordset($2) AS notice (id uuid, source text, region text, "centerId" text,
                                             title text, body text, "sentAt" timestamptz)
       RETURNING id, sent_at
     )
     INSERT INTO notice_events (type, notice_id, created_at)
     SELECT 'publication', id, sent_at FROM inserted`,
    [publicationId, JSON.stringify(notices)],
  );
}

/** `client` must be inside `withWriteTransaction`. */
export async function insertRetractions(client, noticeIds) {
  await client.query(
    `INSERT INTO notice_events (type, notice_id, created_at)
     SELECT 'retraction', unnest($1::uuid[]), now()`,
    [noticeIds],
  );
}

/** Returns the unretracted notices with this `title` and `body` that were sent after `since`. */
export async function findNoticesByText(database, { title, body, since }) {
  const { rows } = await database.query(
    `SELECT id, source, region, center_id AS "centerId" FROM notices
     WHERE title = $1 AND body = $2 AND sent_at > $3 AND NOT ${IS_RETRACTED}`,
    [title, body, since],
  );
  return rows;
}

/** Returns every notice of a publication, given its id or the id of one of its notices. */
export async function findPublicationNotices(database, id) {
  const { rows } = await database.query(
    `SELECT id, publication_id AS "publicationId", title, ${IS_RETRACTED} AS "isRetracted"
     FROM notices
     WHERE publication_id IN ($1, (SELECT publication_id FROM notices WHERE id = $1))`,
    [id],
  );
  return rows;
}

/** Returns the latest `limit` publications, newest first. */
export async function listPublications(database, limit) {
  const { rows } = await database.query(
    `SELECT publication_id AS id, center_id AS "centerId", title, sent_at AS "sentAt",
            array_agg(region ORDER BY region) AS "regionCodes",
            count(*) FILTER (WHERE ${IS_RETRACTED})::integer AS "retractedCount"
     FROM notices GROUP BY publication_id, center_id, title, sent_at
     ORDER BY sent_at DESC LIMIT $1`,
    [limit],
  );
  return rows;
}
