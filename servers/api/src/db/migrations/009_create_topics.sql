CREATE TABLE topic_preferences (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  category_ids text[] NOT NULL,
  is_email_enabled boolean NOT NULL,
  timezone text NOT NULL,
  lat double precision,
  lng double precision,
  area_label text,
  CHECK (num_nulls(lat, lng, area_label) IN (0, 3))
);

CREATE INDEX topic_preferences_timezone_index ON topic_preferences (timezone);

-- A row exists while the weekly notification is on. It ends with the session that registered it.
CREATE TABLE push_registrations (
  user_id uuid PRIMARY KEY REFERENCES topic_preferences ON DELETE CASCADE,
  session_token_hash bytea NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  push_token text NOT NULL,
  -- A push token can exceed the size limit of an index entry.
  push_token_hash bytea NOT NULL UNIQUE
);

-- A worker inserts a row before it sends, and deletes it if the send fails.
CREATE TABLE weekly_deliveries (
  user_id uuid NOT NULL REFERENCES topic_preferences ON DELETE CASCADE,
  channel text NOT NULL CHECK (channel IN ('push', 'email')),
  -- The Monday of the week, in the user's timezone.
  week_start date NOT NULL,
  PRIMARY KEY (user_id, channel, week_start)
);
