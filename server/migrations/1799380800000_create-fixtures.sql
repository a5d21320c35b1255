-- Up Migration

-- updated_at is the version of a season's fixtures. Clients receive it with millisecond precision.
CREATE TABLE seasons (
  season text PRIMARY KEY,
  updated_at timestamptz(3) NOT NULL
);

CREATE TABLE fixtures (
  id text PRIMARY KEY,
  -- The league's gmkey. It is not unique: a rescheduled game shares it with its earlier fixture.
  game_key text,
  season text NOT NULL REFERENCES seasons,
  season_stage text NOT NULL CHECK (season_stage IN ('regular', 'playoffs', 'finals')),
  date date NOT NULL,
  tipoff timestamptz NOT NULL,
  home_team_id text NOT NULL,
  away_team_id text NOT NULL,
  arena_id text NOT NULL,
  arena text NOT NULL,
  arena_ko text NOT NULL,
  status text NOT NULL CHECK (status IN ('scheduled', 'live', 'final', 'postponed')),
  home_score smallint CHECK (home_score >= 0),
  away_score smallint CHECK (away_score >= 0),
  quarter smallint CHECK (quarter >= 1),
  game_clock text,
  ended_at timestamptz,
  reported_at timestamptz,
  CONSTRAINT fixtures_identity UNIQUE (date, home_team_id, away_team_id),
  CONSTRAINT fixtures_distinct_teams CHECK (home_team_id <> away_team_id),
  CONSTRAINT fixtures_final_has_winner CHECK (status <> 'final' OR (home_score <> away_score) IS TRUE)
);

CREATE INDEX fixtures_season_index ON fixtures (season);

-- Down Migration

DROP TABLE fixtures;
DROP TABLE seasons;
