import { fileURLToPath } from 'node:url';

import { runner as runMigrations } from 'node-pg-migrate';
import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function executeSql(databaseUrl: string, sql: string): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    const result = await client.query<QueryResultRow>(sql);
    return result.rows;
  } finally {
    await client.end();
  }
}

/** Rejects with a one-line message if the PostgreSQL server itself is unreachable. */
export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await executeSql(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE) {
      return false;
    }

    const { host, pathname } = new URL(databaseUrl);
    const reason = error instanceof DatabaseError ? error.message : 'no connection';
    throw new Error(
      `Cannot reach PostgreSQL at ${host}${pathname} (${reason}). Start it, or set DATABASE_URL.`,
      { cause: error },
    );
  }
}

/** Creates the database if it is absent, and applies pending migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  if (!(await hasDatabase(databaseUrl))) {
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await executeSql(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${escapeIdentifier(databaseName)}`,
    );
  }

  await runMigrations({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'pgmigrations',
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
}
