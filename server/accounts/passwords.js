import { hash, verify } from "@node-rs/argon2";

// Two keyboards can spell the same accented letter differently.
const normalise = (password) => password.normalize("NFKC");

/** argon2id, at the library's default cost. */
export const hashPassword = (password) => hash(normalise(password));

export async function isPasswordOf(user, password) {
  if (user?.passwordHash) return verify(user.passwordHash, normalise(password));
  // Take as long as a real check, so the delay does not tell who has an account.
  await hashPassword(password);
  return false;
}
