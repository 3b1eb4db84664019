import { loanNamed, standingId } from "@benchstock/domain/changes/loans.js";
import { issueOfTurnIn } from "@benchstock/domain/changes/returnParts.js";
import { invalidField } from "@benchstock/domain/errors.js";
import { isLent, isSerialized } from "@benchstock/domain/items.js";
import * as v from "valibot";
import { BACK_NOW } from "../../components/Loans/AlreadyBackField";
import { NO_LOAN } from "../../components/Loans/LoanField";
import { attemptOf } from "../../hooks/useChangeForm";
import { i18n } from "../../i18n";
import { CHECK_LATER, checksWith, lacksKitAnswer } from "../../queries/kits";
import { loansOfItem, loanWithId, serialsOnHand } from "../../queries/loans";
import { personFields } from "../../queries/people";
import { waysAlreadyBack } from "../../queries/toExplain";
import { isUndone } from "../../queries/undo";
import { turnInOf } from "../../utils/loans";
import { handOverSchema, openingSerialId, typedValues, wantedSerial } from "./handOverValues";

/** The `loanId` of a form that opened with nothing out. It counts as NO_LOAN only until a pull brings a loan. */
const NOTHING_OUT = "nothing out";

export const schema = v.object({
  ...handOverSchema("loanId", "serialStatus", "wayBack", "checked").entries,
  kit: v.any(),
});

export const isUnrecorded = ({ item }, { loanId }) =>
  isLent(item) && (loanId === NO_LOAN || (loanId === NOTHING_OUT && !item.quantityOut));

/** What a turn-in takes from its loan. */
export function valuesOfLoan(loan) {
  const { quantity, toFrom, jobRef } = turnInOf(loan);
  return { quantity: String(quantity), toFrom, jobRef };
}

/** Why a refused turn-in cannot be sent as it was, as a key under `loans.turnInForm.refused`; or null. */
export function obstacleOf({ view, item, review }) {
  const undoes = attemptOf(review)?.undoes;
  if (!undoes) return null;
  const reviewState = view.review(undoes)?.state;
  if (reviewState && reviewState !== "replaced") return reviewState;
  const id = standingId(view.state, undoes);
  if (isLent(item)) return loanWithId(view, id) ? null : "closed";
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
export function waysOffered({ view, review, params }, { loanId }) {
  const loan = !review && loanWithId(view, loanId);
  return loan ? waysAlreadyBack(view, loan).filter(({ id, isLikely }) => isLikely || id === params.wayBack) : [];
}

/** The issue that a consumable comes back from, where the job or the person shows which. */
export const issueOf = ({ view, item }, turnIn) => issueOfTurnIn(view.transactionsOf(item.id), turnIn);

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
  const loans = loansOfItem(view, item.id);
  if (attempt?.unrecorded) return NO_LOAN;
  if (attempt?.undoes) return obstacleOf(subject) ? "" : (loanNamed(view.state, attempt.undoes)?.id ?? "");
  if (params.loanId) return params.loanId;
  if (serial) return serial.issueId ?? (["on_hand", "lost"].includes(serial.status) ? NO_LOAN : "");
  if (review) return "";
  return loans.length > 1 ? "" : (loans[0]?.id ?? NOTHING_OUT);
}

export function openingValues(subject) {
  const { view, item, review } = subject;
  const attempt = attemptOf(review);
  const loanId = openingLoanId(subject);
  const loan = loanWithId(view, loanId);
  return {
    ...typedValues(item, attempt ?? (loan && valuesOfLoan(loan))),
    loanId,
    serialId: openingSerialId(subject, unrecordedSerials(subject)),
    serialStatus: attempt?.serialStatus ?? "on_hand",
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
  if (!way) throw invalidField("wayBack", i18n.t("loans.alreadyBack.choose"));
  if (values.quantity > way.fields.quantity) {
    throw invalidField("quantity", i18n.t("loans.alreadyBack.only", { count: way.fields.quantity }));
  }
  return { ...way.fields, quantity: values.quantity };
}

function closedLoan(subject, values) {
  const loan = subject.view.state.loan(values.loanId);
  if (!loan) throw invalidField("loanId", i18n.t("loans.turnInForm.choose"));
  return {
    undoes: loan.id,
    ...alreadyBack(subject, values),
    ...(loan.serialId && { serialId: loan.serialId, serialStatus: values.serialStatus, quantity: 1 }),
  };
}

function ofParts(subject, change, { checked }) {
  if (isMoreThanIssued(subject, change.quantity) && Number(checked) !== change.quantity) {
    throw invalidField("checked", i18n.t("loans.turnInForm.checkQuantity"));
  }
  return subject.review ? undoneIssue(subject) : { issueId: issueOf(subject, change)?.id };
}

export function toChange(subject, values) {
  const { view, item } = subject;
  const { quantity, serialId, toFrom, jobRef, note } = values;
  const change = {
    kind: "transaction",
    type: "turn_in",
    itemId: item.id,
    quantity,
    jobRef,
    note,
    ...personFields(view, toFrom),
  };
  if (!isLent(item)) return { ...change, ...ofParts(subject, change, values) };
  if (!isUnrecorded(subject, values)) return { ...change, ...closedLoan(subject, values) };
  return { ...change, unrecorded: true, ...(isSerialized(item) && { serialId: serialId || undefined, quantity: 1 }) };
}

/** The check of a kit that comes back. */
export function changesAfter({ view }, change, { kit }) {
  if (lacksKitAnswer(view, change.serialId, kit)) throw invalidField("kit", i18n.t("kits.check.answerFirst"));
  return checksWith(view, change, kit);
}
