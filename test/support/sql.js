import pg from "pg";

/** Runs one statement behind the server's back. */
export async function sql({ databaseUrl }, text, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}
