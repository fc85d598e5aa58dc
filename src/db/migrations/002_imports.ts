export const IMPORTS_MIGRATION: string = `
  -- AUTOINCREMENT, because the id names a media directory that must never be reused.
  CREATE TABLE imports (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    formats TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('running', 'interrupted', 'complete', 'removing'))
  );

  -- One row for each row of assets that has a media_path.
  CREATE TABLE imported_items (
    asset_id TEXT PRIMARY KEY,
    import_id INTEGER NOT NULL,
    external_id TEXT,
    content_hash TEXT NOT NULL,
    is_indexed INTEGER NOT NULL,
    byte_count INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX imported_items_by_import ON imported_items (import_id);
`;
