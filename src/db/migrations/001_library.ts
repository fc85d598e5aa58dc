export const LIBRARY_MIGRATION: string = `
  -- A row with library_id is a cache of the photo library and can be rebuilt by a scan.
  -- A row with media_path is an imported photo and is the only record of it.
  CREATE TABLE assets (
    id TEXT PRIMARY KEY,
    library_id TEXT UNIQUE,
    media_path TEXT,
    file_name TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    is_screenshot INTEGER NOT NULL,
    burst_id TEXT,

    -- All five are null for an undated photo. They are provisional until has_metadata is 1.
    taken_at INTEGER,
    utc_offset_minutes INTEGER,
    time_precision TEXT,
    month_day TEXT,
    year INTEGER,

    has_metadata INTEGER NOT NULL,
    latitude REAL,
    longitude REAL,

    doc_score REAL,
    screen_score REAL,
    face_count INTEGER,
    quality_score REAL,
    signature TEXT,
    scorer_version INTEGER,
    has_scoring_failed INTEGER NOT NULL DEFAULT 0,

    library_created_at INTEGER,
    library_modified_at REAL,
    listing_pass INTEGER,
    CHECK ((library_id IS NULL) <> (media_path IS NULL))
  );
  CREATE INDEX assets_by_day ON assets (month_day, year);

  CREATE VIEW viewable_assets AS
    SELECT id, library_id, media_path, file_name, width, height, is_screenshot, burst_id,
      taken_at, utc_offset_minutes, time_precision, month_day, year, latitude, longitude,
      doc_score, screen_score, face_count, quality_score, signature, scorer_version,
      has_scoring_failed, 0 AS has_stored_copy
    FROM assets;

  -- The next three tables have no foreign key to assets, so they survive a rebuild of the cache.
  CREATE TABLE asset_aliases (
    alias_key TEXT PRIMARY KEY,
    asset_id TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE hidden_items (
    asset_id TEXT PRIMARY KEY,
    group_id TEXT NOT NULL,
    hides_burst INTEGER NOT NULL,
    hidden_at INTEGER NOT NULL,
    -- Recognizes the picture in an import after the hidden photo has been deleted.
    signature TEXT
  ) WITHOUT ROWID;

  CREATE TABLE marked_memories (
    asset_id TEXT PRIMARY KEY
  ) WITHOUT ROWID;

  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    json_value TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE listing_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    pass_number INTEGER NOT NULL,
    pass_revision TEXT,
    cursor TEXT,
    listed_count INTEGER NOT NULL,
    completed_revision TEXT
  );
  INSERT INTO listing_state (id, pass_number, listed_count) VALUES (1, 0, 0);
`;
