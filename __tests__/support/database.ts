import { DatabaseSync } from 'node:sqlite';

import { migrateDatabase } from '@/services/database/migrate';
import { MIGRATIONS } from '@/services/database/migrations';
import type { Database, SqlValue } from '@/services/database/types';

/** Real SQLite, in memory. */
export function createEmptyDatabase(): Database {
  const sqlite = new DatabaseSync(':memory:');

  async function getAllAsync<Row>(sql: string, values: SqlValue[]) {
    return Array.from(sqlite.prepare(sql).all(...values), row => ({ ...row }) as Row);
  }

  return {
    getAllAsync,
    getFirstAsync: async <Row>(sql: string, values: SqlValue[]) =>
      (await getAllAsync<Row>(sql, values))[0] ?? null,
    execAsync: async sql => sqlite.exec(sql),
    async runAsync(sql, values) {
      const { lastInsertRowid, changes } = sqlite.prepare(sql).run(...values);
      return { lastInsertRowId: Number(lastInsertRowid), changes: Number(changes) };
    },
  };
}

export async function createMigratedDatabase(): Promise<Database> {
  const database = createEmptyDatabase();
  await migrateDatabase(database, MIGRATIONS);
  return database;
}
