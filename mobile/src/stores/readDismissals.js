import { ignoreFailure } from "../platform/ignoreFailure";
import { ownDismissalIds } from "../queries/reviews";
import { createPersistedStore } from "./persisted";

/** For each membership, the ids of the dismissed changes whose reason its member has been shown. */
export const useReadDismissals = createPersistedStore({ name: "readDismissals", version: 1, initial: {} });

const keyOf = ({ actor }) => `${actor.userId}/${actor.orgId}`;

export const unreadDismissalIds = (view, read) =>
  ownDismissalIds(view).filter((id) => !read[keyOf(view)]?.includes(id));

export function markDismissalsRead(view) {
  if (!unreadDismissalIds(view, useReadDismissals.getState()).length) return;
  ignoreFailure(useReadDismissals.setState({ [keyOf(view)]: ownDismissalIds(view) }));
}
