/** What stands between a person and leaving the unit. */
import { findPerson, personWithId, placeOfMember } from "@benchstock/domain/changes/people.js";
import { isLent } from "@benchstock/domain/items.js";
import { can } from "@benchstock/domain/permissions.js";
import { listIncidents, loansOfPerson } from "./loans.js";

/** A member's entry on the roster: the one linked to their account, or else an unlinked one of their name. */
export const entryOfMember = ({ state }, { userId, displayName }) => placeOfMember(state, userId, displayName).person;

/** A person's open `loans`, and their `reports` of lost or broken tools that no lead has settled. */
export function owedBy(view, person) {
  const loans = loansOfPerson(view, person.id);
  const reports = listIncidents(view).filter(({ personId }) => personWithId(view.state, personId)?.id === person.id);
  return { loans, reports, isClear: !loans.length && !reports.length };
}

/** The refused issues of tools and passes to a person that this member can see. Each may be a tool in their hands. */
export const refusedLoansTo = (view, person) =>
  view.reviews().filter(({ change, itemId }) => {
    const lends = change.kind === "loan.pass" || (change.type === "issue" && isLent(view.item(itemId) ?? {}));
    return lends && findPerson(view.state, change)?.id === person.id;
  });

/** What the member may pass on of all that a person holds. */
export const passableLoans = (view, personId) =>
  loansOfPerson(view, personId).filter(({ item }) => can(view.actor, "issue", item.sectionId));

/** The change, but for its `clientId`, that passes a loan to the person of some `personFields`. */
export const passOf = ({ id, itemId, personId, holder, quantity }, receiver) => ({
  kind: "loan.pass",
  loanId: id,
  itemId,
  fromId: personId,
  fromName: holder,
  quantity,
  ...receiver,
});
