import { readUnsentPhotos } from "../../actions/photos";
import { readUnsent } from "../../actions/queue";
import { useLoad } from "../../hooks/useLoad";
import { useSession } from "../../stores/session";

const readBoth = async () =>
  [...(await readUnsent()), ...(await readUnsentPhotos())].map((queue) => ({ entries: [], photos: [], ...queue }));

/** The queues on this device that hold unsent work, whoever's it is, as `{scope, entries, photos}`. */
export const useUnsent = () => useLoad(readBoth).data ?? [];

export function useOwnUnsent() {
  const { server, user } = useSession();
  return useUnsent().filter(({ scope }) => scope.server === server && scope.userId === user?.id);
}

export const totalOf = (queues) => queues.reduce((sum, { entries, photos }) => sum + entries.length + photos.length, 0);
