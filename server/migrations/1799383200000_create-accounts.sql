-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE
);

-- An account has one session, because its records are on one phone.
CREATE TABLE sessions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  last_used_at timestamptz NOT NULL DEFAULT now()
);

-- One row for each mail. Only the last code of an address can be verified.
CREATE TABLE sign_in_codes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  email text NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count smallint NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Without id, stale statistics make the search for the last code scan the primary key.
CREATE INDEX sign_in_codes_email_index ON sign_in_codes (email, id);

CREATE TABLE sign_in_failures (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  email text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX sign_in_failures_email_index ON sign_in_failures (email);

CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  nickname text NOT NULL,
  wins smallint NOT NULL CHECK (wins >= 0),
  losses smallint NOT NULL CHECK (losses >= 0),
  updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE friendships (
  user_a uuid REFERENCES users ON DELETE CASCADE,
  user_b uuid REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_a, user_b),
  CONSTRAINT friendships_sorted_pair CHECK (user_a < user_b)
);

CREATE INDEX friendships_user_b_index ON friendships (user_b, user_a);

CREATE TABLE invites (
  token_hash bytea PRIMARY KEY,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  fixture_id text REFERENCES fixtures ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL,
  -- An invite stays used after the account in used_by is deleted.
  is_used boolean NOT NULL DEFAULT false,
  used_by uuid REFERENCES users ON DELETE SET NULL
);

CREATE INDEX invites_sender_id_index ON invites (sender_id);
CREATE INDEX invites_used_by_index ON invites (used_by);

-- There is no time of day, which could be matched with the timestamps of an account.
CREATE TABLE usage_counts (
  day date,
  install_id uuid,
  attendance_count integer NOT NULL CHECK (attendance_count >= 0),
  PRIMARY KEY (day, install_id)
);

-- Down Migration

DROP TABLE usage_counts, invites, friendships, profiles, sign_in_failures, sign_in_codes, sessions, users;
