-- Up Migration

-- Running instances LISTEN on this channel. PostgreSQL delivers the notification at commit.
CREATE FUNCTION notify_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NOTIFY baeumgil_changes;
  RETURN NULL;
END;
$$;

-- One row per publication. The row with the highest position is the current dataset.
CREATE TABLE datasets (
  position integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Unlike position and version, id cannot repeat after a restore from a backup.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  version text NOT NULL UNIQUE,
  published_at timestamptz NOT NULL,
  restored_version text,
  counts_by_kind json NOT NULL,
  institutions json NOT NULL,
  -- The last record of every id that was published earlier and is not in institutions.
  unlisted_institutions json NOT NULL,
  -- Maps each published id to the id that the institution had in its latest source file.
  source_ids json NOT NULL
);

CREATE TRIGGER datasets_notify AFTER INSERT ON datasets EXECUTE FUNCTION notify_change();

-- Down Migration

DROP TABLE datasets;
DROP FUNCTION notify_change;
