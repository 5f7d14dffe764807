import { randomBytes } from "node:crypto";
import {
  createDatabaseIfMissing,
  dropDatabase,
  siblingDatabase,
} from "../../dev/database.js";

/** An empty database on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const url = siblingDatabase(
    `gloaming_test_${randomBytes(6).toString("hex")}`,
  );
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
