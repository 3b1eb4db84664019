import { hash } from "node:crypto";
import bcrypt from "bcrypt";

const COST = 10;

// bcrypt ignores every byte past the 72nd, so it is given a digest.
const digestOf = (password) => hash("sha256", password.normalize("NFKC"), "base64");

export const hashPassword = (password) => bcrypt.hash(digestOf(password), COST);

/** Takes as long without a hash as with one, so that timing does not reveal an account. */
export async function passwordMatches(password, passwordHash) {
  if (passwordHash) return bcrypt.compare(digestOf(password), passwordHash);
  await hashPassword(password);
  return false;
}
