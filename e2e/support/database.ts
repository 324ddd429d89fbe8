import { Client, type QueryResultRow } from 'pg';

import { getServerAddresses } from './server';

/** Runs one statement on the test run's database, with `$1`, `$2` bound to `parameters`. */
export async function runSql<Row extends QueryResultRow>(
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client(getServerAddresses().databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}
