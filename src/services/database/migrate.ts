import type { Database } from './types';

/** Runs the `migrations` after the database's `user_version`, each in its own transaction. */
export async function migrateDatabase(database: Database, migrations: string[]): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);

  for (let version = row?.user_version ?? 0; version < migrations.length; version++) {
    await database.execAsync('BEGIN');
    try {
      await database.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`);
      await database.execAsync('COMMIT');
    } catch (error) {
      await database.execAsync('ROLLBACK');
      throw error;
    }
  }
}
