import { newId } from "../platform/ids";
import { ignoreFailure } from "../platform/ignoreFailure";
import { storage } from "../platform/storage";

/** What this device calls itself when it signs in to a server. It outlives sign-out, and no other server learns it. */
export async function deviceIdFor(server) {
  const key = `device/${server}`;
  const stored = await storage.get(key);
  if (stored) return stored;
  const id = newId();
  // A full disk must not keep anyone from signing in.
  await ignoreFailure(storage.set(key, id));
  return id;
}
