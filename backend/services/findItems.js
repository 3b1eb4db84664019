import { groupBySection } from "#domain/matches.js";
import { exactSearch } from "#domain/searchQuery.js";
import { findItems } from "../database/queries/inventory.js";
import { searchItems } from "../database/queries/itemSearch.js";
import { liveSections } from "../database/queries/organizations.js";
import { toPage } from "./paging.js";

const positionOfItem = ({ id, version }) => `${version}.${id}`;
const positionOfMatch = ({ item, rank, key }) => `${rank}.${item.id}.${Buffer.from(key).toString("base64url")}`;

/** A page of `GET /items`. With a search, `after.number` is a rank, and otherwise a version. */
export async function listItems({ db }, { orgId }, { q = "", after, limit, ...filter }) {
  if (!exactSearch(q)) {
    const last = after && { version: after.number, id: after.id };
    const rows = await findItems(db, orgId, { ...filter, after: last, limit: limit + 1 });
    return toPage("items", rows, limit, positionOfItem);
  }
  const last = after && { rank: after.number, key: after.key };
  const { matches, near } = await searchItems(db, orgId, { ...filter, q, after: last, limit: limit + 1 });
  const { items, next } = toPage("items", matches, limit, positionOfMatch);
  return { items: items.map(({ item }) => item), next, ...(near && { near }) };
}

export async function searchSections(services, member, { q, limit }) {
  const { items, near } = await listItems(services, member, { q, limit: limit + 1 });
  return { ...groupBySection(items, await liveSections(services.db, member.orgId), limit), ...(near && { near }) };
}
