import { invalidField } from "@benchstock/domain/errors.js";
import { isLent } from "@benchstock/domain/items.js";
import { firstQuantityOf } from "@benchstock/domain/pieces.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import * as v from "valibot";
import { attemptOf } from "../../hooks/useChangeForm";
import { t } from "../../i18n";
import { doubtAbout } from "../../queries/people";

const trimmed = v.pipe(v.string(), v.trim());

/** Turns what is typed into values, and passes on the other `choices`. The rules about them are the change's own. */
export const handOverSchema = (...choices) =>
  v.object({
    quantity: typedQuantitySchema,
    ...Object.fromEntries(
      ["toFrom", "agreedName", "jobRef", "note", "serialId", ...choices].map((name) => [name, trimmed]),
    ),
  });

/** The typed fields of an issue or a turn-in, from whatever is `known` of them. */
export const typedValues = (item, known = {}) => ({
  quantity: String(known.quantity ?? firstQuantityOf(item)),
  toFrom: known.toFrom ?? "",
  agreedName: "",
  jobRef: known.jobRef ?? "",
  note: known.note ?? "",
});

/** A change that would add someone to the roster, or bring them back, may have to be asked about first. */
export function requireAgreedName({ view, item }, change, { agreedName }) {
  const enrolls = isLent(item) && !change.fitted && (change.type === "issue" || change.unrecorded);
  if (enrolls && doubtAbout(view, change, agreedName)) throw invalidField("toFrom", t("loans.people.answerFirst"));
}

/** The serial that a form was opened for: that of a refused attempt, or the one that was looked up. */
export function wantedSerial({ view, item, review, params }) {
  const serial = view.serial(attemptOf(review)?.serialId ?? params.serialId);
  return serial?.itemId === item.id ? serial : undefined;
}

/** The serial that is chosen at first: the one wanted if it can move, and never another in its place. */
export function openingSerialId(subject, movable) {
  const wanted = wantedSerial(subject) ?? (movable.length === 1 ? movable[0] : undefined);
  return movable.find(({ id }) => id === wanted?.id)?.id ?? "";
}
