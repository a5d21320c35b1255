-- Up Migration

-- Both tables describe the signed-in phone, so their rows end with its session.
CREATE TABLE device_registrations (
  user_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  push_token text NOT NULL,
  live_activity_token text,
  platform text NOT NULL CHECK (platform IN ('ios', 'android'))
);

CREATE TABLE live_watches (
  user_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  fixture_id text NOT NULL REFERENCES fixtures ON DELETE CASCADE
);

CREATE INDEX live_watches_fixture_id_index ON live_watches (fixture_id);

-- A source can reopen a final game. Its result is still announced once.
CREATE TABLE announced_results (
  fixture_id text PRIMARY KEY REFERENCES fixtures ON DELETE CASCADE
);

-- One row, which every process updates to claim a poll of the fixture feed.
CREATE TABLE feed_state (
  polled_at timestamptz NOT NULL,
  failure_count integer NOT NULL
);

INSERT INTO feed_state VALUES ('-infinity', 0);

CREATE INDEX fixtures_unfinished_index ON fixtures (tipoff) WHERE status IN ('scheduled', 'live');

-- A trigger covers every cause: sign-out, another sign-in, account deletion and the purge.
CREATE FUNCTION publish_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify(
    'live_events',
    json_build_object('type', 'sessionRevoked', 'tokenHash', encode(OLD.token_hash, 'hex'))::text
  );
  RETURN NULL;
END
$$;

CREATE TRIGGER sessions_publish_revoked AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION publish_session_revoked();

-- Down Migration

DROP FUNCTION publish_session_revoked CASCADE;
DROP INDEX fixtures_unfinished_index;
DROP TABLE feed_state, announced_results, live_watches, device_registrations;
