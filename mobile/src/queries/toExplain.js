/** What a lead has to explain, with the likely explanations of each row and the changes that settle it. */
import { personWithId } from "@benchstock/domain/changes/people.js";
import { countedOver, STOCK, unexplainedOf } from "@benchstock/domain/changes/recount.js";
import { toExplain } from "@benchstock/domain/changes/turnedUp.js";
import { isoTime } from "@benchstock/domain/clock.js";
import { oldestFirst } from "@benchstock/domain/custody.js";
import { heldOfItem, listIncidents, withItems } from "./loans.js";

/** One person's tools are alike, so a turn-in may have closed another of their loans than its own. */
const isSamePerson = ({ state }, loan, { personId }) => personWithId(state, personId)?.id === loan.personId;

/**
 * What could explain a tool that was on the shelf at a time: the `loans` and fittings that were open then, the reports of `broken`
 * ones, and the lines that have put one back `since`. With a `serialId`, only that serial's.
 */
export function explanationsOf(view, { itemId, serialId, personId, since: time, kind }) {
  const isOfIt = (row) => (row.serialId ?? null) === (serialId ?? null);
  const wasThen = (row) => isOfIt(row) && row.since <= time;
  const putsBack = (line) =>
    isOfIt(line) && line.delta > 0 && line.outDelta + line.missingDelta < 0 && !line.explainedBy;
  // A changed clock may have dated a return before its own issue.
  const mayBeOfReturn = (loan) => (kind === "unrecorded" && !!serialId) || isSamePerson(view, loan, { personId });
  return {
    loans: heldOfItem(view, itemId).filter((loan) => wasThen(loan) || (isOfIt(loan) && mayBeOfReturn(loan))),
    broken: view.state.incidentsOf(itemId).filter((incident) => wasThen(incident) && incident.cause === "broken"),
    returned: view.state.movementsAfter({ itemId, occurredAt: time }).filter(putsBack),
  };
}

/** What came back unserviceable has a report of its own id. A device may have forgotten one that was settled. */
const reportOfReturn = ({ state }, { id }) =>
  state.incident(id) ?? (state.transaction(id)?.unserviceable ? { quantity: 0, reported: 1 } : undefined);

const unrecordedRows = (view) =>
  view
    .all("unrecordedReturns")
    .filter(({ deletedAt, quantity }) => !deletedAt && quantity > 0)
    .map((back) => ({
      ...back,
      kind: "unrecorded",
      holder: personWithId(view.state, back.personId)?.name,
      report: reportOfReturn(view, back),
    }));

const overRowsOf = (item) =>
  countedOver(item).map((over) => ({
    ...over,
    id: `${item.id} ${over.serialId ?? STOCK}`,
    kind: "over",
    itemId: item.id,
    since: item.countedAt,
  }));

/** The tools that turned up and wait for a lead's word: each came back `unrecorded`, or was counted `over`. */
export const listTurnedUp = (view, sectionIds) =>
  withItems(
    view,
    [
      ...unrecordedRows(view),
      ...view
        .unsortedItems()
        .filter(({ needsRecount }) => needsRecount)
        .flatMap(overRowsOf),
    ],
    sectionIds,
  )
    .filter(({ item }) => !item.deletedAt)
    .sort(oldestFirst);

/** Those, and then what is `lost` or `broken`. Each row has its `kind`, `item`, any `serial`, `quantity` and `since`. */
export const listToExplain = (view, sectionIds) => [
  ...listTurnedUp(view, sectionIds),
  ...listIncidents(view, sectionIds).map((incident) => ({ ...incident, kind: incident.cause })),
];

/** What a loan's turn-in needs, to say that its tool is the one that came back unrecorded. */
export const asReturn = (loan, back) => ({ returnId: back.id, quantity: Math.min(loan.quantity, toExplain(back)) });

/** The same, to say that it was already on the shelf at a time, such as that of a count. */
export const asBackBy = (time) => ({ occurredAt: isoTime(Date.parse(time) - 1) });

/** Whether all of an unrecorded return was taken for what its own person had lost, which needs no other explanation. */
function isOwnFind(view, back) {
  const personId = personWithId(view.state, back.personId)?.id;
  const isTheirFind = (line) =>
    line.basis === "found" && line.occurredAt === back.since && isSamePerson(view, { personId }, line);
  const found = view.transactionsOf(back.itemId).filter(isTheirFind);
  return !back.quantity && found.reduce((sum, { quantity }) => sum + quantity, 0) >= toExplain(back);
}

/**
 * How a loan's tool may already be on the shelf, as `{id, since, holder?, fields}`: it came back unrecorded since it was
 * lent, or a count has seen it. That count need not have been over, if another tool was mislaid.
 */
export function waysAlreadyBack(view, loan) {
  const item = view.item(loan.itemId);
  const returns = view.state
    .unrecordedReturnsOf(!loan.serialId && item.id)
    .filter(
      (back) => (back.since >= loan.since || isSamePerson(view, loan, back)) && toExplain(back) > (back.extra ?? 0),
    )
    .sort(oldestFirst)
    .map((back) => ({
      ...back,
      holder: personWithId(view.state, back.personId)?.name,
      fields: asReturn(loan, back),
      isLikely: isSamePerson(view, loan, back) || !isOwnFind(view, back),
    }));
  if (!(loan.since < item.countedAt)) return returns;
  const isLikely = unexplainedOf(item, loan.serialId) > 0;
  return [...returns, { id: "count", since: item.countedAt, fields: asBackBy(item.countedAt), isLikely }];
}

/** The loans that could have been put back unsaid by a time. One that an unrecorded return may be of is paired instead. */
export const loansToFree = (view, target, time) =>
  explanationsOf(view, { ...target, since: time }).loans.filter(
    (loan) => !waysAlreadyBack(view, loan).some(({ holder, isLikely }) => holder && isLikely),
  );

export const likelyWayBack = (view, loan) => waysAlreadyBack(view, loan).find(({ isLikely }) => isLikely);

/** The change, but for its `clientId`, that says that a row's tools are extras, or have been `explained` since. */
export const settlementOf = ({ kind, id, itemId, quantity }, result) => ({
  kind: "surplus.settle",
  itemId,
  returnId: kind === "unrecorded" ? id : undefined,
  result,
  quantity,
});

/** The same for an unrecorded return of a tool that the record already had. Null if it was unserviceable and is settled. */
export function undoOfReturn({ id, itemId, personId, holder, quantity, report }, jobRef) {
  if (report?.quantity < report?.reported) return null;
  if (report) return { kind: "incident.settle", incidentId: id, itemId, result: "undone" };
  return {
    kind: "transaction",
    type: "issue",
    undoes: id,
    isUndo: true,
    toFrom: holder,
    itemId,
    personId,
    quantity,
    jobRef,
  };
}

/** The report of a lost tool that one turning up would close: that serial's, or the `personId`'s own, or the oldest. */
export function lostReportOf(view, { itemId, serialId = null, personId }) {
  const lost = view.state.incidentsOf(itemId).filter((row) => row.cause === "lost" && row.serialId === serialId);
  return lost.sort(oldestFirst).find((row) => personId && row.personId === personId) ?? lost[0];
}

/** The change, but for its `clientId`, that says that one of a report's tools has turned up. */
export const findOf = ({ id, itemId }, fields) => ({
  kind: "incident.settle",
  incidentId: id,
  itemId,
  result: "found",
  quantity: 1,
  ...fields,
});
