import { can } from "@benchstock/domain/permissions.js";
import { loansOfItem, loansOfPerson } from "../loans.js";
import { lostReportOf } from "../toExplain.js";
import { amountOn, isQuestion, withLine, withMiss, withOneMore, withoutLine } from "./list.js";
import { looseAmong, takeLoose } from "./loose.js";

const loansAmong = (view, among) =>
  among.flatMap(({ itemId, serialId, loanId }) =>
    loansOfItem(view, itemId).filter((loan) => (loanId ? loan.id === loanId : !serialId || loan.serialId === serialId)),
  );

/** The report of a lost tool that some targets could be, unless they name a loan. */
export const lostAmong = (view, among) =>
  among.map((target) => !target.loanId && lostReportOf(view, target)).find(Boolean);

const isAllListed = ({ lines }, loan) =>
  lines.filter(({ loanId }) => loanId === loan.id).reduce((sum, line) => sum + amountOn(line), 0) >= loan.quantity;

/** The open loans of some targets that are not yet all on the list, oldest first. */
export const returnableAmong = (view, list, among) =>
  loansAmong(view, among).filter((loan) => !isAllListed(list, loan));

const lineOf = ({ id: loanId, itemId, serialId, personId }, id, quantity) => ({
  ...{ id, loanId, itemId, serialId, personId },
  amount: String(quantity),
});

function put({ newId }, list, loan) {
  const listed = list.lines.find(({ loanId, cause }) => loanId === loan.id && !cause);
  return listed ? withOneMore(list, listed) : withLine(list, lineOf(loan, newId(), 1));
}

/** Two serials are different things, while one person's loans of a tool are settled oldest first. */
const areAlike = (loans) =>
  new Set(loans.map(({ personId, itemId, serialId }) => [personId, itemId, serialId].join())).size === 1;

/** The loan that a scan settles with no question: the chosen person's, or the only holder's if none is lost. */
function loanMeant(view, list, among) {
  const open = returnableAmong(view, list, among);
  const chosen = open.filter(({ personId }) => personId === list.holderId);
  if (chosen.length) return areAlike(chosen) && chosen[0];
  return areAlike(loansAmong(view, among)) && !lostAmong(view, among) && open[0];
}

/** The line that a scan only confirms, because it was listed with all that its person holds. */
function lineAwaiting(view, list, among) {
  const loanIds = loansAmong(view, among).map(({ id }) => id);
  const awaiting = list.lines.filter(
    (line) => loanIds.includes(line.loanId) && line.cause !== "lost" && line.seen < amountOn(line),
  );
  return awaiting.find(({ personId }) => personId === list.holderId) ?? awaiting[0];
}

const withOneSeen = (list, line) => withLine(list, { ...line, seen: line.seen + 1 });

/** Takes back one of the thing that is meant, or asks whose it is. */
export function returnOne(context, list, among) {
  const { view, newId } = context;
  const awaited = lineAwaiting(view, list, among);
  if (awaited) return withOneSeen(list, awaited);
  const [{ itemId, serialId }] = among;
  const loose = looseAmong(view, list, among);
  // An item's label does not say which serial has come off, even if the record has only one fitted.
  const isOpen = loose.some((target) => target.serialId && target.serialId !== serialId);
  const loan = !isOpen && loanMeant(view, list, among);
  if (loan) return put(context, list, loan);
  const choices = returnableAmong(view, list, among).length + loose.length;
  if (choices === 1 && loose.length && !isOpen) return takeLoose(context, list, loose[0]);
  if (choices) return withLine(list, { id: newId(), among });
  const item = view.item(itemId);
  const name = [item.nomenclature, view.serial(serialId)?.serialNumber].filter(Boolean).join(" ");
  const lost = lostAmong(view, among);
  if (lost) return withMiss(list, { reason: "lost", name, incidentId: lost.id });
  const status = view.serial(serialId)?.status;
  if (serialId && list.lines.some((line) => line.serialId === serialId))
    return withMiss(list, { reason: "listed", name });
  if (status === "unserviceable" || status === "turned_in") return withMiss(list, { reason: `serial_${status}`, name });
  // One more may come back than the record has out.
  return withMiss(list, { reason: loansAmong(view, among).length ? "listed" : "notOut", name, itemId, serialId });
}

/** Saying whose one tool is also settles the other open questions about what that person holds. */
export function returnOn(context, list, loan) {
  let answered = put(context, { ...list, holderId: loan.personId }, loan);
  for (const { id, among } of list.lines.filter(isQuestion)) {
    const meant = loanMeant(context.view, answered, among);
    if (meant) answered = put(context, withoutLine(answered, id), meant);
  }
  return answered;
}

/** Lists all that a person holds, ticked. A loan that is partly listed stays as it was counted. */
export function returnAllOf({ view, newId }, list, { id: holderId, name }) {
  const loans = loansOfPerson(view, holderId).filter(({ item }) => can(view.actor, "turnIn", item.sectionId));
  if (!loans.length) return withMiss(list, { reason: "holdsNothing", name });
  const unlisted = loans.filter(({ id }) => !list.lines.some(({ loanId }) => loanId === id));
  const added = unlisted.map((loan) => ({ ...lineOf(loan, newId(), loan.quantity), seen: 0 }));
  let listed = { ...list, holderId, lines: [...added, ...list.lines] };
  // A scan that was waiting for its person is answered, for as many as they hold.
  for (const { id, among } of list.lines.filter(isQuestion)) {
    const awaited = lineAwaiting(view, listed, among);
    if (awaited) listed = withOneSeen(withoutLine(listed, id), awaited);
  }
  return listed;
}

export const withoutHolder = (list, personId) => ({
  ...list,
  holderId: list.holderId === personId ? null : list.holderId,
  lines: list.lines.filter((line) => line.personId !== personId),
});
