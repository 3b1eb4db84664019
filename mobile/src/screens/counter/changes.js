import { Refusal, refusalOf } from "@benchstock/domain/errors.js";
import { MAX_HANDOVER_LINES } from "@benchstock/domain/handovers.js";
import { idFrom } from "@benchstock/domain/ids.js";
import { isLent } from "@benchstock/domain/items.js";
import { t } from "../../i18n";
import { isQuestion, tickedLines } from "../../queries/counter/list";
import { isUnlisted } from "../../queries/counter/loose";
import { fateOf, sharedTermsOf } from "../../queries/issueTerms";
import { checksWith } from "../../queries/kits";
import { loanWithId } from "../../queries/loans";
import { dateOfIssue, lotChoices } from "../../queries/lots";
import { doubtAbout, isShop, personFields } from "../../queries/people";
import { previewChanges } from "../../sync/prepare";
import { changesOfLine, quantityOf } from "./lineChanges";

/** For a line of an item with lots: the `choices` among them, and the `date` of what it would take. */
export function lotsOffered(view, line) {
  const item = view.item(line.itemId);
  if (!item?.quantityInLots) return undefined;
  let quantity;
  refusalOf(() => (quantity = quantityOf(line, item)));
  return { choices: lotChoices(view, item), date: dateOfIssue(view, item, line.lotId, quantity) };
}

export const termsOfList = (view, list) => sharedTermsOf(view, { ...list, toFrom: list.name });

/** Each ticked line's `{changes, effect}` or `{refusal}` by its id, in the order that they were added. */
function tryLines(view, list, terms) {
  const common = { ...personFields(view, list.name), jobRef: list.jobRef, equipment: terms.equipment };
  const trials = new Map();
  for (const line of tickedLines(list).reverse()) {
    try {
      trials.set(line.id, { changes: changesOfLine(view, list.mode, line, common, terms) });
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      trials.set(line.id, { refusal, changes: [] });
    }
  }
  const all = [...trials.values()];
  const changes = all.flatMap((trial) => trial.changes);
  const trialOfChange = all.flatMap((trial) => trial.changes.map(() => trial));
  previewChanges(view, changes).forEach(({ effect, refusal }, at) => {
    trialOfChange[at].effect ??= effect;
    trialOfChange[at].refusal ??= refusal;
  });
  return trials;
}

/** The lines' trials before anyone or anything is named, so that each can say what will remain. */
export const previewLines = (view, mode, lines, { toShop, equipment }) =>
  tryLines(view, { mode, lines, name: "?", jobRef: "?" }, { toShop, equipment: equipment || "0", due: "none" });

/** The same lines give the same id, however often they are confirmed. */
const handoverIdOf = (lineIds) => idFrom("handover", ...lineIds);

/** What a list's lines call for: whether it `enrolls` its person, `lends` any, and needs a `job` and `equipment`. */
export function needsOf(view, list) {
  const toShop = isShop(view, list.name);
  const needs = { enrolls: false, lends: false, job: false, equipment: false };
  for (const line of tickedLines(list)) {
    const item = view.item(line.itemId);
    if (!item || !isLent(item) || line.loanId) continue;
    const { fitted, lends } = line.isLoose ? {} : fateOf(item, line, { toShop });
    needs.enrolls ||= line.isLoose ? !line.fittingId && !isUnlisted(view, line) : lends;
    needs.lends ||= !!lends;
    needs.job ||= !toShop || !!fitted;
    needs.equipment ||= !!fitted;
  }
  return needs;
}

const isNameInDoubt = (view, list) =>
  needsOf(view, list).enrolls && !!doubtAbout(view, personFields(view, list.name), list.agreedName);

/** The list as `{changes}`, or as `{problem}` with any `details` of the person, the job and the equipment. */
export function readList(view, list) {
  if (list.lines.some(isQuestion)) return { problem: t("counter.problems.question") };
  const exchanges = tickedLines(list).filter((line) => line.exchanges);
  if (tickedLines(list).length + exchanges.length > MAX_HANDOVER_LINES) {
    return { problem: t("counter.problems.tooMany", { count: MAX_HANDOVER_LINES }) };
  }
  const trials = [...tryLines(view, list, termsOfList(view, list)).values()];
  const refusals = trials.flatMap(({ refusal }) => refusal ?? []);
  if (refusals.length) {
    const { toFrom, jobRef, equipment } = Object.assign({}, ...refusals.map(({ details }) => details));
    return {
      problem: toFrom ?? jobRef ?? equipment ?? t("counter.problems.line"),
      details: { toFrom, jobRef, equipment },
    };
  }
  if (isNameInDoubt(view, list)) {
    const problem = t("loans.people.answerFirst");
    return { problem, details: { toFrom: problem } };
  }
  const changes = trials.flatMap((trial) => trial.changes);
  const handoverId = handoverIdOf(changes.map(({ clientId }) => clientId));
  return { changes: changes.map((change) => ({ ...change, handoverId })) };
}

/** Who would sign for a list: the person, or the one holder of all that comes back. Otherwise null. */
export function signerOf(view, list) {
  const { toFrom } = personFields(view, list.name);
  if (list.mode === "issue") return toFrom;
  const holders = new Set(tickedLines(list).map(({ loanId }) => (loanId ? loanWithId(view, loanId)?.holder : toFrom)));
  return holders.size === 1 ? [...holders][0] : null;
}

/** The checks of the kits among a list's changes. */
export const kitChecksOf = (view, { lines }, changes) =>
  changes.flatMap((change) => checksWith(view, change, lines.find(({ id }) => id === change.clientId)?.kit));

export function withSignature(changes, { name, path }) {
  const [{ handoverId }] = changes;
  const lineIds = changes.map(({ clientId }) => clientId);
  return [...changes, { kind: "handover.sign", clientId: idFrom(handoverId, "sign"), handoverId, name, path, lineIds }];
}
