import { standingId } from "@benchstock/domain/changes/loans.js";
import { isWithShop } from "@benchstock/domain/changes/outsideShops.js";
import { isUnserviceable } from "@benchstock/domain/changes/unserviceable.js";
import { invalidField } from "@benchstock/domain/errors.js";
import { isLent, isSerialized } from "@benchstock/domain/items.js";
import * as v from "valibot";
import { BACK_NOW } from "../../components/Loans/AlreadyBackField";
import { NO_LOAN } from "../../components/Loans/LoanField";
import { nextDueOf } from "../../components/Parts/NextDueField";
import { attemptOf } from "../../hooks/useChangeForm";
import { t } from "../../i18n";
import { CHECK_LATER, checksWith, lacksKitAnswer } from "../../queries/kits";
import { equipmentOfJob } from "../../queries/equipment";
import { heldOfItem, serialsOnHand } from "../../queries/loans";
import { returnFieldsOf } from "../../queries/lots";
import { personFields } from "../../queries/people";
import { waysAlreadyBack } from "../../queries/toExplain";
import { isUndone } from "../../queries/undo";
import { handOverSchema, openingSerialId, typedValues, wantedSerial } from "./handOverValues";

/** The `loanId` of a form that opened with nothing out. It counts as NO_LOAN only until a pull brings a loan. */
const NOTHING_OUT = "nothing out";

/** The `serialId` of a serial whose number is typed, since the record does not have it. */
export const UNLISTED = "unlisted";

export const schema = v.object({
  ...handOverSchema("loanId", "condition", "serialNumber", "nextDueOn", "wayBack", "checked").entries,
  kit: v.any(),
  equipment: v.nullable(v.string()),
});

/** The loan or the fitting of an id, for as long as it lasts. */
export const heldWithId = ({ view, item }, id) => heldOfItem(view, item.id).find((held) => held.id === id);

export const isUnrecorded = ({ view, item }, { loanId }) =>
  isLent(item) && (loanId === NO_LOAN || (loanId === NOTHING_OUT && !heldOfItem(view, item.id).length));

export const isUnlisted = (subject, values) => isUnrecorded(subject, values) && values.serialId === UNLISTED;

export const isDead = (subject, values) => values.condition === "unserviceable" || isUnlisted(subject, values);

export const asksNextDate = (subject, values) =>
  isWithShop(subject.view.state, heldWithId(subject, values.loanId)) && !isDead(subject, values);

/** A loan or a fitting says for itself what it was for. Otherwise that is the job's equipment, until another is typed. */
export const equipmentOf = ({ view }, { equipment, jobRef }) => equipment ?? equipmentOfJob(view, jobRef);

/** What a turn-in takes from its loan. A part comes off under a job of its own, and anyone may bring it. */
export const valuesOfLoan = ({ quantity, holder, jobRef, isFitted }) =>
  isFitted
    ? { quantity: "1", toFrom: "", jobRef: "" }
    : { quantity: String(quantity), toFrom: holder, jobRef: jobRef ?? "" };

/** Why a refused turn-in cannot be sent as it was, as a key under `loans.turnInForm.refused`; or null. */
export function obstacleOf({ view, item, review }) {
  const undoes = attemptOf(review)?.undoes;
  if (!undoes) return null;
  const reviewState = view.review(undoes)?.state;
  if (reviewState && reviewState !== "replaced") return reviewState;
  const id = standingId(view.state, undoes);
  if (isLent(item)) return heldWithId({ view, item }, id) ? null : "closed";
  return isUndone(view, { id }) ? "undone" : null;
}

/** The serials that may come back with no loan. That of a refused turn-in may have gone out again since. */
export function unrecordedSerials(subject) {
  const wanted = wantedSerial(subject);
  const isOutAgain = subject.review && wanted?.status === "issued";
  const lost = subject.view.serialsOf(subject.item.id).filter(({ status }) => status === "lost");
  return [...(isOutAgain ? [wanted] : []), ...lost, ...serialsOnHand(subject.view, subject.item.id)];
}

/** The ways in which the chosen loan's tool may be on the shelf already: the likely ones, and one that was asked for. */
export function waysOffered(subject, values) {
  const { view, review, params } = subject;
  const loan = !review && !isDead(subject, values) && heldWithId(subject, values.loanId);
  return loan ? waysAlreadyBack(view, loan).filter(({ id, isLikely }) => isLikely || id === params.wayBack) : [];
}

/** The issue that a consumable comes back from, where the job or the person shows which. */
export const issueOf = ({ view, item, params }, turnIn) =>
  view.state.transaction(returnFieldsOf(view, { ...turnIn, itemId: item.id }, params.lotId).issueId);

/** Whether a quantity is likely a slip: more than has gone out. What was issued before the app came is not known. */
export function isMoreThanIssued({ item, review }, quantity) {
  const { quantityIssued } = item;
  return !isLent(item) && !review && quantity > (quantityIssued > 0 ? quantityIssued : item.quantity);
}

/** The loan that is chosen at first. One that was asked for and has closed is never swapped for another choice. */
function openingLoanId(subject) {
  const { view, item, review, params } = subject;
  const attempt = attemptOf(review);
  const serial = wantedSerial(subject);
  const loans = heldOfItem(view, item.id);
  if (attempt?.unrecorded || attempt?.serialNumber) return NO_LOAN;
  if (attempt?.undoes) return obstacleOf(subject) ? "" : standingId(view.state, attempt.undoes);
  if (params.loanId) return params.loanId;
  if (serial) return serial.issueId ?? (["on_hand", "lost"].includes(serial.status) ? NO_LOAN : "");
  if (review) return "";
  // What comes off a vehicle may as well be a serial that was never recorded.
  return loans.length > 1 || loans[0]?.isFitted ? "" : (loans[0]?.id ?? NOTHING_OUT);
}

export function openingValues(subject) {
  const { item, review } = subject;
  const attempt = attemptOf(review);
  const loanId = openingLoanId(subject);
  const loan = heldWithId(subject, loanId);
  return {
    ...typedValues(item, attempt ?? (loan && valuesOfLoan(loan))),
    loanId,
    serialId: attempt?.serialNumber ? UNLISTED : openingSerialId(subject, unrecordedSerials(subject)),
    serialNumber: attempt?.serialNumber ?? "",
    condition: attempt && isUnserviceable(attempt) ? "unserviceable" : "on_hand",
    equipment: attempt?.equipment ?? null,
    nextDueOn: attempt?.nextDueOn ?? "",
    wayBack: subject.params.wayBack ?? "",
    checked: "",
    // A refused turn-in's check did not depend on it.
    kit: review ? CHECK_LATER : null,
  };
}

/** A consumable's turn-in names an issue only as its Undo, and stops doing so once that can never land. */
function undoneIssue(subject) {
  const { undoes, isUndo } = attemptOf(subject.review) ?? {};
  return ["dismissed", "undone"].includes(obstacleOf(subject)) ? {} : { undoes, isUndo };
}

function alreadyBack(subject, values) {
  const ways = waysOffered(subject, values);
  if (!ways.length || values.wayBack === BACK_NOW) return {};
  const way = ways.find(({ id }) => id === values.wayBack);
  if (!way) throw invalidField("wayBack", t("loans.alreadyBack.choose"));
  if (values.quantity > way.fields.quantity) {
    throw invalidField("quantity", t("loans.alreadyBack.only", { count: way.fields.quantity }));
  }
  return { ...way.fields, quantity: values.quantity };
}

function closedLoan(subject, values) {
  const loan = heldWithId(subject, values.loanId) ?? subject.view.state.loan(values.loanId);
  if (!loan) throw invalidField("loanId", t("loans.turnInForm.choose"));
  return {
    undoes: loan.id,
    ...alreadyBack(subject, values),
    ...(loan.serialId && { serialId: loan.serialId, quantity: 1 }),
    ...(asksNextDate(subject, values) && { nextDueOn: nextDueOf(values.nextDueOn) }),
  };
}

function ofParts(subject, change, { checked }) {
  if (isMoreThanIssued(subject, change.quantity) && Number(checked) !== change.quantity) {
    throw invalidField("checked", t("loans.turnInForm.checkQuantity"));
  }
  if (subject.review) return { ...undoneIssue(subject), lot: attemptOf(subject.review).lot };
  return returnFieldsOf(subject.view, change, subject.params.lotId);
}

function ofSerial(values) {
  const { serialId, serialNumber } = values;
  if (serialId !== UNLISTED) return { unrecorded: true, serialId: serialId || undefined, quantity: 1 };
  if (!serialNumber) throw invalidField("serialNumber", t("parts.enterSerial"));
  return { serialNumber, quantity: 1 };
}

export function toChange(subject, values) {
  const { view, item } = subject;
  const { quantity, toFrom, jobRef, note } = values;
  const change = {
    kind: "transaction",
    type: "turn_in",
    itemId: item.id,
    quantity,
    jobRef,
    note,
    ...personFields(view, toFrom),
    ...(isDead(subject, values) && { unserviceable: true }),
  };
  if (isLent(item) && !isUnrecorded(subject, values)) return { ...change, ...closedLoan(subject, values) };
  change.equipment = equipmentOf(subject, values);
  if (isLent(item)) return { ...change, ...(isSerialized(item) ? ofSerial(values) : { unrecorded: true }) };
  return change.unserviceable ? change : { ...change, ...ofParts(subject, change, values) };
}

/** The turn-in, and the check of a kit that comes back. */
export function changesOf({ view }, change, { kit }) {
  if (lacksKitAnswer(view, change.serialId, kit)) throw invalidField("kit", t("kits.check.answerFirst"));
  return [change, ...checksWith(view, change, kit)];
}
