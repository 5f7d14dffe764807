import pg from "pg";

const LOCAL_DATABASE = "postgres://postgres:postgres@localhost:5432/gloaming";

export const databaseUrl = process.env.DATABASE_URL || LOCAL_DATABASE;

const nameOf = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of another database on the same server. */
export function siblingDatabase(name, url = databaseUrl) {
  const sibling = new URL(url);
  sibling.pathname = `/${name}`;
  return sibling.href;
}

async function run(url, sql) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

const administer = (url, sql) => run(siblingDatabase("postgres", url), sql);

const NO_SUCH_DATABASE = "3D000";

export async function createDatabaseIfMissing(url) {
  try {
    await run(url, "SELECT 1");
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    await administer(
      url,
      `CREATE DATABASE ${pg.escapeIdentifier(nameOf(url))}`,
    );
  }
}

export function dropDatabase(url) {
  const name = pg.escapeIdentifier(nameOf(url));
  return administer(url, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
