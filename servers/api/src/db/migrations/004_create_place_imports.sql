-- Each source's own description of a place. `places` is the merge of these rows, so removing one
-- source or city leaves the venues that another also lists.
CREATE TABLE place_records (
  source_id integer NOT NULL REFERENCES sources ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  place_id text COLLATE "C" NOT NULL,
  record json NOT NULL,
  PRIMARY KEY (source_id, id)
);

CREATE INDEX place_records_place_id_index ON place_records (place_id);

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
  -- The path or URL that the photo was read from, and the version of a local file.
  photo_location text,
  file_version text,
  credit text,
  source_url text,
  PRIMARY KEY (place_id, source_id, sort_index)
);

CREATE INDEX place_photos_photo_id_index ON place_photos (photo_id);
CREATE INDEX place_photos_source_id_index ON place_photos (source_id);
CREATE INDEX place_details_source_id_index ON place_details (source_id);
