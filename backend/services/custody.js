import { found } from "#domain/errors.js";
import * as custody from "../database/queries/custody.js";
import { items, people } from "../database/tables.js";
import { toPage } from "./paging.js";

const byAge = ({ since, id }) => `${Date.parse(since)}.${id}`;
const oneMore = (page) => ({ ...page, limit: page.limit + 1 });

export const listSignedOut = async ({ db }, { orgId }, page) =>
  toPage("holdings", await custody.openLoans(db, orgId, oneMore(page)), page.limit, byAge);

export const listIncidents = async ({ db }, { orgId }, page) =>
  toPage("incidents", await custody.openIncidents(db, orgId, oneMore(page)), page.limit, byAge);

export const listPeople = async ({ db }, { orgId }, page) =>
  toPage("people", await custody.roster(db, orgId, oneMore(page)), page.limit, ({ id }) => id);

export async function listLoansOfPerson({ db }, { orgId }, page, personId) {
  const { id } = found(await people.byId(db, orgId, personId));
  return toPage("loans", await custody.loansOfPerson(db, orgId, id, oneMore(page)), page.limit, byAge);
}

export async function listEdits({ db }, { orgId }, page, itemId) {
  const { id } = found(await items.byId(db, orgId, itemId));
  return toPage(
    "edits",
    await custody.editsOfItem(db, orgId, id, oneMore(page)),
    page.limit,
    ({ version }) => `${version}`,
  );
}
