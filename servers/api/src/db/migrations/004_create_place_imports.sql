-- place_id has no foreign key in these tables: their rows outlive a re-import of the places.
CREATE TABLE place_details (
  place_id text COLLATE "C" NOT NULL,
  source_id integer NOT NULL REFERENCES sources ON DELETE CASCADE,
  rating numeric(3, 1) CHECK (rating BETWEEN 0 AND 10),
  price smallint CHECK (price BETWEEN 1 AND 4),
  PRIMARY KEY (place_id, source_id)
);

CREATE TABLE photos (
  -- A hash of the content.
  id text PRIMARY KEY,
  content bytea NOT NULL
);

CREATE TABLE place_photos (
  place_id text COLLATE "C" NOT NULL,
  source_id integer NOT NULL REFERENCES sources ON DELETE CASCADE,
  sort_index integer NOT NULL,
  photo_id text NOT NULL REFERENCES photos,
  credit text,
  source_url text,
  PRIMARY KEY (place_id, source_id, sort_index)
);
