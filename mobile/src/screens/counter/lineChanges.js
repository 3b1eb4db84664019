/** The changes of one line of the Counter's list. Each of these throws the Refusal that the line earns by itself. */
import { isWithShop } from "@benchstock/domain/changes/outsideShops.js";
import { invalidField, Refusal } from "@benchstock/domain/errors.js";
import { idFrom } from "@benchstock/domain/ids.js";
import { isLent, isSerialized } from "@benchstock/domain/items.js";
import { quantityOfPieces } from "@benchstock/domain/pieces.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import * as v from "valibot";
import { acknowledgedDay } from "../../components/Due/PastDueField";
import { nextDueOf } from "../../components/Parts/NextDueField";
import { t } from "../../i18n";
import { isUnlisted, serialOfLoose } from "../../queries/counter/loose";
import { fateOf, turnInOfOld } from "../../queries/issueTerms";
import { lacksKitAnswer } from "../../queries/kits";
import { loanWithId } from "../../queries/loans";
import { dateOfIssue, lotFieldsOf, returnFieldsOf } from "../../queries/lots";
import { waysAlreadyBack } from "../../queries/toExplain";
import { dueAtOf } from "../../utils/dueBack";
import { turnInOf } from "../../utils/loans";

export function quantityOf({ amount, inPieces }, item) {
  const { issues, output } = v.safeParse(typedQuantitySchema, amount);
  if (issues) throw invalidField("quantity", issues[0].message);
  if (inPieces && !Number.isInteger(output)) throw invalidField("quantity", t("units.wholePieces"));
  return inPieces ? quantityOfPieces(item, output) : output;
}

function itemOf(view, { itemId }) {
  if (!view.item(itemId)) throw new Refusal("item_deleted");
  return view.item(itemId);
}

function requireKitAnswer(view, serialId, { kit }) {
  if (lacksKitAnswer(view, serialId, kit)) throw invalidField("kit", t("kits.check.answerFirst"));
}

function issuesOf(view, line, common, terms) {
  const { id: clientId, itemId, serialId, lotId } = line;
  const item = itemOf(view, line);
  const quantity = quantityOf(line, item);
  const { fitted, lends, exchanges } = fateOf(item, line, terms);
  const date = dateOfIssue(view, item, lotId, quantity);
  const issue = {
    ...{ kind: "transaction", type: "issue", clientId, itemId, serialId, quantity, ...common },
    ...lotFieldsOf(view, item, lotId),
    ...(fitted && { fitted }),
    dueAt: lends ? dueAtOf(terms.due, view.now()) : undefined,
    pastDueOn: terms.toShop && lends ? undefined : acknowledgedDay(date, view.serial(serialId), line.pastDueOn),
  };
  return exchanges ? [issue, { ...turnInOfOld(view, issue, line), clientId: idFrom(clientId, "old") }] : [issue];
}

function returnOf(view, line) {
  const loan = loanWithId(view, line.loanId);
  if (!loan) throw new Refusal("not_signed_out", { message: t("counter.line.closed") });
  const { cause, note } = line;
  const quantity = quantityOf(line, loan.item);
  if (cause) return { kind: "incident.report", itemId: loan.itemId, loanId: loan.id, cause, note, quantity };
  requireKitAnswer(view, loan.serialId, line);
  const way = line.wayBack && waysAlreadyBack(view, loan).find(({ id }) => id === line.wayBack);
  const nextDueOn = isWithShop(view.state, loan) ? nextDueOf(line.nextDueOn) : undefined;
  return turnInOf(loan, { ...way?.fields, quantity, nextDueOn });
}

function looseReturnOf(view, line, common) {
  const { itemId, serialNumber, fittingId, note } = line;
  const item = itemOf(view, line);
  const isDead = line.isDead || isUnlisted(view, line);
  const quantity = quantityOf(line, item);
  const turnIn = { kind: "transaction", type: "turn_in", itemId, quantity, ...common };
  if (isDead) Object.assign(turnIn, { unserviceable: true, note });
  if (!isLent(item)) return isDead ? turnIn : { ...turnIn, ...returnFieldsOf(view, turnIn, line.lotId) };
  const serialId = serialOfLoose(view, line)?.id;
  requireKitAnswer(view, serialId, line);
  if (fittingId) return { ...turnIn, serialId, undoes: fittingId };
  if (serialId || !isSerialized(item)) return { ...turnIn, serialId, unrecorded: true };
  if (!serialNumber?.trim()) throw invalidField("serialNumber", t("parts.enterSerial"));
  return { ...turnIn, serialNumber };
}

/** `common` has the person, the job and the equipment, and `terms` the handover's `sharedTermsOf`. */
export function changesOfLine(view, mode, line, common, terms) {
  if (mode === "issue") return issuesOf(view, line, common, terms);
  return [{ ...(line.isLoose ? looseReturnOf : returnOf)(view, line, common), clientId: line.id }];
}
