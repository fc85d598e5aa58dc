export const KEEP_MIGRATION: string = `
  -- A row outlives sign-out, as do the account's copies. The token is in the keychain.
  CREATE TABLE keep_accounts (
    user_id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    is_current INTEGER NOT NULL,
    entitlement_json TEXT,
    synced_at INTEGER
  ) WITHOUT ROWID;
  CREATE UNIQUE INDEX keep_accounts_current ON keep_accounts (is_current) WHERE is_current = 1;

  -- The upload queue and the index of stored copies. No foreign key to assets: a copy outlives
  -- its original.
  CREATE TABLE kept_copies (
    user_id TEXT NOT NULL,
    asset_id TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('queued', 'uploading', 'stored', 'failed')),
    attempt_count INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER NOT NULL DEFAULT 0,
    failure_reason TEXT,
    may_be_on_server INTEGER NOT NULL DEFAULT 0,
    is_retained INTEGER NOT NULL DEFAULT 0,
    is_exported INTEGER NOT NULL DEFAULT 0,

    -- These describe the JPEG, and are null until there is one.
    sha256 TEXT,
    byte_count INTEGER,
    source_library_id TEXT,
    taken_at INTEGER,
    utc_offset_minutes INTEGER,
    month_day TEXT,
    year INTEGER,
    metadata_json TEXT,
    PRIMARY KEY (user_id, asset_id)
  );
  CREATE INDEX kept_copies_by_day ON kept_copies (user_id, month_day, year);
  CREATE INDEX kept_copies_by_state ON kept_copies (user_id, state, byte_count);

  DROP VIEW viewable_assets;
  CREATE VIEW viewable_assets AS
    SELECT id, library_id, media_path, file_name, width, height, is_screenshot, burst_id,
      taken_at, utc_offset_minutes, time_precision, month_day, year, latitude, longitude,
      doc_score, screen_score, face_count, quality_score, signature, scorer_version,
      has_scoring_failed,
      EXISTS (
        SELECT 1 FROM kept_copies
        WHERE user_id = (SELECT user_id FROM keep_accounts WHERE is_current = 1)
          AND asset_id = assets.id AND state = 'stored'
      ) AS has_stored_copy
    FROM assets
    UNION ALL
    -- The casts give both arms the same column affinities, which SQLite needs to flatten the view.
    SELECT asset_id, CAST(NULL AS TEXT), CAST(NULL AS TEXT),
      CAST(coalesce(metadata_json ->> '$.original.fileName', '') AS TEXT),
      CAST(metadata_json ->> '$.width' AS INTEGER),
      CAST(metadata_json ->> '$.height' AS INTEGER),
      CAST(0 AS INTEGER),
      CAST(metadata_json ->> '$.burstId' AS TEXT),
      taken_at, utc_offset_minutes,
      CAST(metadata_json ->> '$.timePrecision' AS TEXT),
      month_day, year,
      CAST(metadata_json ->> '$.coordinates.latitude' AS REAL),
      CAST(metadata_json ->> '$.coordinates.longitude' AS REAL),
      CAST(metadata_json ->> '$.scores.docScore' AS REAL),
      CAST(metadata_json ->> '$.scores.screenScore' AS REAL),
      CAST(metadata_json ->> '$.scores.faceCount' AS INTEGER),
      CAST(metadata_json ->> '$.scores.qualityScore' AS REAL),
      CAST(metadata_json ->> '$.scores.signature' AS TEXT),
      CAST(metadata_json ->> '$.scores.scorerVersion' AS INTEGER),
      CAST(metadata_json ->> '$.scores.scorerVersion' IS NULL AS INTEGER),
      state = 'stored'
    FROM kept_copies
    WHERE user_id = (SELECT user_id FROM keep_accounts WHERE is_current = 1)
      AND (state = 'stored' OR is_retained = 1)
      AND NOT EXISTS (SELECT 1 FROM assets WHERE id = kept_copies.asset_id);
`;
