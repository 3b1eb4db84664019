/** The version of everything that `sync/` stores. A new format takes a new number and a migration. */
const ROOT = "sync/1/";

/** Stands for the user in the scope of a shared device, where each change and photo names its own author. */
export const SHARED = "shared";

/** Stored work belongs to one user in one organization on one server; its keys all start with this. */
export const prefixOf = ({ server, userId, orgId }) => `${ROOT}${encodeURIComponent(server)}/${userId}/${orgId}/`;

/** Every `{server, userId, orgId}` that has anything stored on this device. */
export async function storedScopes(storage) {
  const owners = new Set((await storage.keys(ROOT)).map((key) => key.slice(ROOT.length).split("/", 3).join("/")));
  return [...owners].map((owner) => {
    const [server, userId, orgId] = owner.split("/");
    return { server: decodeURIComponent(server), userId, orgId };
  });
}
