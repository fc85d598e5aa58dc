import type { Migration } from "kysely";
import { sql } from "kysely";

export const createTables: Migration = {
  async up(db) {
    await sql`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        email text NOT NULL UNIQUE,
        password_hash text NOT NULL,
        copy_count integer NOT NULL DEFAULT 0 CHECK (copy_count >= 0),
        used_bytes bigint NOT NULL DEFAULT 0 CHECK (used_bytes >= 0),
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE sessions (
        token_hash text COLLATE "C" PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (user_id);
      CREATE INDEX ON sessions (expires_at);

      CREATE TABLE reset_tokens (
        token_hash text COLLATE "C" PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON reset_tokens (user_id);

      CREATE TABLE purchases (
        store text NOT NULL,
        purchase_id text NOT NULL,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        product_id text NOT NULL,
        expires_at timestamptz NOT NULL,
        is_in_good_standing boolean NOT NULL,
        replaced_purchase_id text,
        refresh_at timestamptz NOT NULL,
        PRIMARY KEY (store, purchase_id)
      );
      CREATE INDEX ON purchases (user_id);
      CREATE INDEX ON purchases (store, replaced_purchase_id) WHERE replaced_purchase_id IS NOT NULL;

      CREATE TABLE copies (
        -- No cascade: deleting a copy must also record its blob as an orphan.
        user_id uuid NOT NULL REFERENCES users,
        asset_id text COLLATE "C" NOT NULL,
        blob_key text NOT NULL,
        byte_count integer NOT NULL CHECK (byte_count > 0),
        sha256 text NOT NULL,
        -- json, because jsonb rejects NUL and unpaired surrogates, which a file name can contain.
        metadata json NOT NULL,
        PRIMARY KEY (user_id, asset_id)
      );

      CREATE TABLE unreferenced_blobs (
        blob_key text COLLATE "C" PRIMARY KEY,
        reserved_at timestamptz
      );

      CREATE TABLE crash_reports (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        received_at timestamptz NOT NULL,
        report jsonb NOT NULL
      );
      CREATE INDEX ON crash_reports (received_at);

      -- The layout that rate-limiter-flexible requires.
      CREATE TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );
    `.execute(db);
  },
};
