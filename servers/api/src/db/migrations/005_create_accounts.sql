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

-- Addresses and codes are stored as hashes keyed with AUTH_SECRET in the next two tables.
CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- One fixed window per rate limit and per email or client address.
CREATE TABLE sign_in_counters (
  subject_hash bytea NOT NULL,
  limit_name text NOT NULL,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (subject_hash, limit_name)
);

-- The status that a client sees is derived from this row and the current time on each request.
CREATE TABLE subscriptions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- The next three columns summarize the user's purchases, so that authentication reads one row.
  plan text CHECK (plan IN ('monthly', 'yearly')),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'active', 'cancelled')),
  current_period_end timestamptz,
  -- The client's unconfirmed claim. It is not unique, so that it cannot block the real owner.
  claimed_plan text CHECK (claimed_plan IN ('monthly', 'yearly')),
  claimed_provider_ref text,
  claimed_at timestamptz,
  provider_checked_at timestamptz,
  -- The end of an operator's grant, which the provider's answers do not change.
  granted_until timestamptz
);

-- The purchases that the billing provider confirmed. A user has several after buying in two stores.
CREATE TABLE purchases (
  provider_ref text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
  plan text NOT NULL CHECK (plan IN ('monthly', 'yearly')),
  status text NOT NULL CHECK (status IN ('active', 'cancelled')),
  current_period_end timestamptz NOT NULL
);

CREATE INDEX purchases_user_id_index ON purchases (user_id);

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

-- user_id has no foreign key: the row records the deletion of that user.
CREATE TABLE deletion_requests (
  user_id uuid PRIMARY KEY,
  requested_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'done'))
);
