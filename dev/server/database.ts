import { userInfo } from 'node:os';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://localhost/military_mortgage_dev';

// Like SQLx, connect as the operating system's user when the address names none.
pg.defaults.user = userInfo().username;

/** Returns the address of `databaseName` on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs `sql` in the maintenance database, which exists before any of ours does. */
export async function executeMaintenanceSql(sql: string): Promise<void> {
  await queryDatabase(getDatabaseUrl('postgres'), sql);
}

/** Throws a one-line error when the PostgreSQL server of DATABASE_URL refuses a connection. */
export async function checkDatabaseConnection(): Promise<void> {
  try {
    await executeMaintenanceSql('SELECT 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}): start it or set DATABASE_URL.`,
    );
  }
}
