CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Trimmed and in lower case. It is also the authentication subject.
  email text NOT NULL UNIQUE,
  units text NOT NULL DEFAULT 'metric' CHECK (units IN ('metric', 'imperial')),
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- No row means "none". "expired" is derived from current_period_end on each request.
CREATE TABLE subscriptions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  plan text CHECK (plan IN ('monthly', 'yearly')),
  status text NOT NULL CHECK (status IN ('pending', 'active', 'cancelled')),
  current_period_end timestamptz,
  provider_ref text UNIQUE
);

-- place_id has no foreign key in these tables: their rows outlive the place's listing.
CREATE TABLE saved_places (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  place_id text COLLATE "C" NOT NULL,
  name text NOT NULL,
  saved_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, place_id)
);

CREATE TABLE place_ratings (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  place_id text COLLATE "C" NOT NULL,
  rating smallint NOT NULL CHECK (rating BETWEEN 0 AND 10),
  PRIMARY KEY (user_id, place_id)
);

CREATE INDEX place_ratings_place_id_index ON place_ratings (place_id);
