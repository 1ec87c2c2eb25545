-- The parsed content of a source: an Article or a NewsFeed, according to the source's kind.
CREATE TABLE guide_documents (
  source_id integer PRIMARY KEY REFERENCES sources ON DELETE CASCADE,
  content jsonb NOT NULL
);

CREATE TABLE guides (
  city_key text PRIMARY KEY REFERENCES cities ON DELETE CASCADE,
  -- The time of the last refresh that changed a section.
  generated_at timestamptz NOT NULL,
  -- Null when the last refresh succeeded.
  last_error text
);

-- The events row has no items or sources: each request selects them from the events table.
CREATE TABLE guide_sections (
  city_key text NOT NULL REFERENCES cities ON DELETE CASCADE,
  key text NOT NULL,
  items json NOT NULL,
  sources json NOT NULL,
  content_hash text NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (city_key, key)
);
