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
   CREATE INDEX favorites_by_library ON favorites (account_uuid, server_id, library_key);
   CREATE TABLE playback_positions (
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
];
