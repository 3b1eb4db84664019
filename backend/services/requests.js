import { sortedByKey } from "#domain/order.js";
import { inSnapshot } from "../database/connection.js";
import { openRequests } from "../database/queries/requests.js";
import { toPage } from "./paging.js";

/** In order of id. They are all read, because which are on order depends on those that asked before them. */
export async function listRequests({ db }, { orgId }, { section, after = "", limit }) {
  const open = await inSnapshot(db, (snapshot) => openRequests(snapshot, orgId));
  const wanted = open.filter(({ id, sectionId }) => id > after && (!section || sectionId === section));
  const idOf = ({ id }) => id;
  return toPage("requests", sortedByKey(wanted, idOf), limit, idOf);
}
