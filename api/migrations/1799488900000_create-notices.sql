-- Up Migration

CREATE TABLE notices (
  id uuid PRIMARY KEY,
  -- Shared by the notices of one publication; equal to id when it has a single notice.
  publication_id uuid NOT NULL,
  source text NOT NULL CHECK (source IN ('region', 'center')),
  region text NOT NULL,
  center_id text CHECK ((center_id IS NOT NULL) = (source = 'center')),
  title text NOT NULL,
  body text NOT NULL,
  sent_at timestamptz NOT NULL
);

CREATE INDEX ON notices (publication_id);
CREATE INDEX ON notices (sent_at);

-- The append-only log that the feed serves.
CREATE TABLE notice_events (
  position integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Unlike position, cursor cannot repeat after a restore from a backup.
  cursor uuid NOT NULL DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('publication', 'retraction')),
  notice_id uuid NOT NULL REFERENCES notices,
  created_at timestamptz NOT NULL,
  UNIQUE (notice_id, type)
);

CREATE TRIGGER notice_events_notify AFTER INSERT ON notice_events EXECUTE FUNCTION notify_change();

-- Down Migration

DROP TABLE notice_events;
DROP TABLE notices;
