import { useLoad } from "../../hooks/useLoad";
import { readUnsentPhotos } from "../../stores/photos";
import { readUnsent } from "../../stores/queue";
import { useSession } from "../../stores/session";

const readBoth = async () => [
  ...(await readUnsent()).map((queue) => ({ ...queue, count: queue.entries.length })),
  ...(await readUnsentPhotos()),
];

/** The queues on this device that hold unsent work, whoever's it is, as `{scope, count, entries?}`. */
export const useUnsent = () => useLoad(readBoth).data ?? [];

export function useOwnUnsent() {
  const { server, user } = useSession();
  return useUnsent().filter(({ scope }) => scope.server === server && scope.userId === user?.id);
}

export const totalOf = (queues) => queues.reduce((sum, { count }) => sum + count, 0);
