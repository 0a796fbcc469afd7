/** Entry `n` upgrades schema version `n` to `n + 1`. Append entries; never edit a released one. */
export const MIGRATIONS = [
  `CREATE TABLE cached_queries (
     key TEXT PRIMARY KEY,
     value TEXT NOT NULL
   );
   CREATE TABLE favorites (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     account_uuid TEXT NOT NULL,
     server_id TEXT NOT NULL,
     library_key TEXT NOT NULL,
     rating_key TEXT NOT NULL,
     item_json TEXT NOT NULL,
     added_at TEXT NOT NULL,
     UNIQUE (account_uuid, server_id, rating_key)
   );
   CREATE INDEX favorites_by_library ON favorites (account_uuid, server_id, library_key)`,
  `CREATE TABLE playback_positions (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     account_uuid TEXT NOT NULL,
     server_id TEXT NOT NULL,
     library_key TEXT NOT NULL,
     rating_key TEXT NOT NULL,
     item_json TEXT NOT NULL,
     position_ms INTEGER NOT NULL,
     duration_ms INTEGER NOT NULL,
     updated_at TEXT NOT NULL,
     UNIQUE (account_uuid, server_id, rating_key)
   )`,
  `CREATE TABLE save_jobs (
     id INTEGER PRIMARY KEY,
     account_uuid TEXT NOT NULL,
     server_id TEXT NOT NULL,
     rating_key TEXT NOT NULL,
     item_json TEXT NOT NULL,
     format TEXT NOT NULL,
     state TEXT NOT NULL,
     error TEXT,
     counted_free INTEGER NOT NULL CHECK (counted_free = 0 OR state = 'saved'),
     created_at TEXT NOT NULL
   );
   CREATE INDEX save_jobs_by_item ON save_jobs (account_uuid, server_id, rating_key)`,
];
