import { invalidField, Refusal, refusalOf } from "@benchstock/domain/errors.js";
import { MAX_HANDOVER_LINES } from "@benchstock/domain/handovers.js";
import { idFrom } from "@benchstock/domain/ids.js";
import { isLent } from "@benchstock/domain/items.js";
import { quantityOfPieces } from "@benchstock/domain/pieces.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import * as v from "valibot";
import { acknowledgedDay } from "../../components/Due/PastDueField";
import { i18n } from "../../i18n";
import { isQuestion, tickedLines } from "../../queries/counter/list";
import { checksWith, lacksKitAnswer } from "../../queries/kits";
import { loanWithId } from "../../queries/loans";
import { dateOfIssue, lotChoices, lotFieldsOf } from "../../queries/lots";
import { doubtAbout, personFields } from "../../queries/people";
import { waysAlreadyBack } from "../../queries/toExplain";
import { previewChanges } from "../../sync/prepare";
import { dueAtOf, USUAL_DUE_CHOICE } from "../../utils/dueBack";
import { turnInOf } from "../../utils/loans";

function quantityOf({ amount, inPieces }, item) {
  const { issues, output } = v.safeParse(typedQuantitySchema, amount);
  if (issues) throw invalidField("quantity", issues[0].message);
  if (inPieces && !Number.isInteger(output)) throw invalidField("quantity", i18n.t("units.wholePieces"));
  return inPieces ? quantityOfPieces(item, output) : output;
}

function issueOf(view, line, common) {
  const { itemId, serialId } = line;
  const item = view.item(itemId);
  if (!item) throw new Refusal("item_deleted");
  const quantity = quantityOf(line, item);
  return {
    ...{ kind: "transaction", type: "issue", itemId, serialId, ...common },
    ...lotFieldsOf(view, item, line.lotId),
    quantity,
    dueAt: isLent(item) ? common.dueAt : undefined,
    pastDueOn: acknowledgedDay(dateOfIssue(view, item, line.lotId, quantity), view.serial(serialId), line.pastDueOn),
  };
}

/** For a line of an item with lots: the `choices` among them, and the `date` of what it would take. */
export function lotsOffered(view, line) {
  const item = view.item(line.itemId);
  if (!item?.quantityInLots) return undefined;
  let quantity;
  refusalOf(() => (quantity = quantityOf(line, item)));
  return { choices: lotChoices(view, item), date: dateOfIssue(view, item, line.lotId, quantity) };
}

function returnOf(view, line) {
  const loan = loanWithId(view, line.loanId);
  if (!loan) throw new Refusal("not_signed_out", { message: i18n.t("counter.line.closed") });
  const { cause, note } = line;
  const quantity = quantityOf(line, loan.item);
  if (cause) return { kind: "incident.report", itemId: loan.itemId, loanId: loan.id, cause, note, quantity };
  if (lacksKitAnswer(view, loan.serialId, line.kit)) throw invalidField("kit", i18n.t("kits.check.answerFirst"));
  const way = line.wayBack && waysAlreadyBack(view, loan).find(({ id }) => id === line.wayBack);
  return turnInOf(loan, { ...way?.fields, quantity });
}

/** Each ticked line's `{change, effect}` or `{refusal}` by its id, in the order that they were added. */
function tryLines(view, list) {
  const { mode, name, jobRef, due } = list;
  const common = { ...personFields(view, name), jobRef, dueAt: dueAtOf(due ?? USUAL_DUE_CHOICE, view.now()) };
  const trials = new Map();
  for (const line of tickedLines(list).reverse()) {
    try {
      const change = (mode === "issue" ? issueOf : returnOf)(view, line, common);
      trials.set(line.id, { change: { ...change, clientId: line.id } });
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      trials.set(line.id, { refusal });
    }
  }
  const readable = [...trials.values()].filter(({ change }) => change);
  const changes = readable.map(({ change }) => change);
  previewChanges(view, changes).forEach((preview, at) => Object.assign(readable[at], preview));
  return trials;
}

/** The lines' trials before anyone is named, so that each can say what will remain. */
export const previewLines = (view, mode, lines) => tryLines(view, { mode, lines, name: "?", jobRef: "?" });

/** The same lines give the same id, however often they are confirmed. */
const handoverIdOf = (lineIds) => idFrom("handover", ...lineIds);

export const lendsAny = (view, lines) => lines.some(({ itemId }) => view.item(itemId) && isLent(view.item(itemId)));

const isNameInDoubt = (view, list) =>
  list.mode === "issue" &&
  lendsAny(view, tickedLines(list)) &&
  !!doubtAbout(view, personFields(view, list.name), list.agreedName);

/** The list as `{changes}`, or as `{problem}` with any `details` of the person and the job. */
export function readList(view, list) {
  if (list.lines.some(isQuestion)) return { problem: i18n.t("counter.problems.question") };
  if (tickedLines(list).length > MAX_HANDOVER_LINES) {
    return { problem: i18n.t("counter.problems.tooMany", { count: MAX_HANDOVER_LINES }) };
  }
  const trials = [...tryLines(view, list).values()];
  const refusals = trials.flatMap(({ refusal }) => refusal ?? []);
  if (refusals.length) {
    const { toFrom, jobRef } = Object.assign({}, ...refusals.map(({ details }) => details));
    return { problem: toFrom ?? jobRef ?? i18n.t("counter.problems.line"), details: { toFrom, jobRef } };
  }
  if (isNameInDoubt(view, list)) {
    const problem = i18n.t("loans.people.answerFirst");
    return { problem, details: { toFrom: problem } };
  }
  const handoverId = handoverIdOf(trials.map(({ change }) => change.clientId));
  return { changes: trials.map(({ change }) => ({ ...change, handoverId })) };
}

/** Who would sign for a list: the person, or the one holder of all that comes back. Otherwise null. */
export function signerOf(view, list) {
  if (list.mode === "issue") return personFields(view, list.name).toFrom;
  const holders = new Set(tickedLines(list).map(({ loanId }) => loanWithId(view, loanId)?.holder));
  return holders.size === 1 ? [...holders][0] : null;
}

/** The checks of the kits among a list's changes. */
export const kitChecksOf = (view, { lines }, changes) =>
  changes.flatMap((change) => checksWith(view, change, lines.find(({ id }) => id === change.clientId).kit));

export function withSignature(changes, { name, path }) {
  const [{ handoverId }] = changes;
  const lineIds = changes.map(({ clientId }) => clientId);
  return [...changes, { kind: "handover.sign", clientId: idFrom(handoverId, "sign"), handoverId, name, path, lineIds }];
}
