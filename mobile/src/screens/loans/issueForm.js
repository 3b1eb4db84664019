import { idFrom } from "@benchstock/domain/ids.js";
import { isSerialized } from "@benchstock/domain/items.js";
import * as v from "valibot";
import { acknowledgedDay } from "../../components/Due/PastDueField";
import { attemptOf } from "../../hooks/useChangeForm";
import { fateOf, sharedTermsOf, turnInOfOld } from "../../queries/issueTerms";
import { serialsOnHand } from "../../queries/loans";
import { dateOfIssue, lotFieldsOf, lotIdOf } from "../../queries/lots";
import { personFields, rosterNameOf } from "../../queries/people";
import { dueAtOf, dueChoiceOf } from "../../utils/dueBack";
import { handOverSchema, openingSerialId, typedValues, wantedSerial } from "./handOverValues";

/** `serialNumber` and `fault` are the old part's, in an exchange. */
export const schema = v.object({
  ...handOverSchema("due", "pastDueOn", "lotId", "fate", "fault").entries,
  equipment: v.nullable(v.string()),
  serialNumber: v.nullable(v.string()),
  exchanges: v.boolean(),
});

/** A refused issue may be of a serial that a count has missed since, and so explain that. */
export function issuableSerials(subject) {
  const wanted = wantedSerial(subject);
  const wasMissed = wanted?.status === "lost" && wanted.missedAt > attemptOf(subject.review)?.occurredAt;
  return [...(wasMissed ? [wanted] : []), ...serialsOnHand(subject.view, subject.item.id)];
}

/** The member whom a refused issue was to. Whoever corrects it may not be that member. */
function memberOf({ review }) {
  const { toUserId, toFrom } = attemptOf(review) ?? {};
  return toUserId ? { userId: toUserId, displayName: toFrom } : undefined;
}

function recipientOf(subject, name) {
  const asRefused = personFields(subject.view, name, memberOf(subject));
  return asRefused.toUserId ? asRefused : personFields(subject.view, name);
}

const termsOfAttempt = ({ equipment, fitted, dueAt }, view) => ({
  equipment: equipment ?? "",
  fate: fitted ? "fitted" : "lent",
  due: dueChoiceOf(dueAt, view.now()),
});

export function openingValues(subject) {
  const { view, item, review } = subject;
  const attempt = attemptOf(review);
  return {
    ...typedValues(item, attempt),
    ...(memberOf(subject) && { toFrom: rosterNameOf(view, memberOf(subject)) }),
    ...(attempt ? termsOfAttempt(attempt, view) : { equipment: null, fate: "", due: "" }),
    serialId: openingSerialId(subject, issuableSerials(subject)),
    pastDueOn: "",
    lotId: subject.params.lotId ?? lotIdOf(attempt),
    exchanges: false,
    serialNumber: null,
    fault: "",
  };
}

export function termsOf({ view, item }, values) {
  const shared = sharedTermsOf(view, values);
  return { ...shared, ...fateOf(item, values, shared) };
}

/** What is corrected has already left the shelf, whatever its date. What is overdue goes to a shop for that very reason. */
export const asksAboutDate = ({ review }, { toShop, lends }) => !review && !(toShop && lends);

export function toChange(subject, values) {
  const { view, item, review } = subject;
  const { quantity, serialId, toFrom, jobRef, note, pastDueOn, lotId } = values;
  const terms = termsOf(subject, values);
  return {
    kind: "transaction",
    type: "issue",
    itemId: item.id,
    jobRef,
    equipment: terms.equipment,
    note,
    ...recipientOf(subject, toFrom),
    ...(isSerialized(item) ? { serialId: serialId || undefined, quantity: 1 } : { quantity }),
    ...(terms.fitted && { fitted: true }),
    ...(terms.lends && { dueAt: dueAtOf(terms.due, view.now()) }),
    ...lotFieldsOf(view, item, lotId),
    pastDueOn: asksAboutDate(subject, terms)
      ? acknowledgedDay(dateOfIssue(view, item, lotId, quantity), view.serial(serialId), pastDueOn)
      : attemptOf(review)?.pastDueOn,
  };
}

/** An exchange is two changes of one handover. The old part's takes the form's id, and so its photo. */
export function changesOf(subject, issue, values) {
  if (!termsOf(subject, values).exchanges) return [issue];
  const { clientId } = issue;
  const handoverId = idFrom(clientId, "exchange");
  return [
    { ...issue, clientId: idFrom(clientId, "issue"), handoverId },
    { ...turnInOfOld(subject.view, issue, values), clientId, handoverId },
  ];
}
