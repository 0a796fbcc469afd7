export type SqlValue = string | number | null;

/** The expo-sqlite methods that the app calls. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<{ lastInsertRowId: number; changes: number }>;
  getFirstAsync<Row>(sql: string, values: SqlValue[]): Promise<Row | null>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
}
