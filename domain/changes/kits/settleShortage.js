/** A shortage's report is settled like any other, but moves no stock: the kit itself is where it was. */
import { componentWithId } from "../../kits/list.js";
import { shortageReportsOf } from "../../kits/shortages.js";
import { reduced } from "../loans.js";
import { historyRow, kitDraftOf } from "./kitDraft.js";

const BACK_IN_KIT = ["found", "restocked"];

export function settleShortage(context, report) {
  const { result, quantity: given } = context.change;
  const quantity = given ?? report.quantity;
  const component = { id: report.componentId, nomenclature: report.componentName };
  const kit = kitDraftOf(context, report.serialId);
  if (BACK_IN_KIT.includes(result)) {
    const wasShort = kit.shortOf(component.id) > 0;
    kit.gain(component, quantity, "found", [report]);
    if (wasShort) kit.endRequests(componentWithId(context.state.kit(report.itemId), component.id));
  } else {
    kit.close([report], quantity);
    kit.note("written_off", component.nomenclature, quantity, report.holder);
  }
  return kit.rows();
}

/** The rows that write off every shortage of an item that is deleted. */
export function writeOffShortages(context, itemId) {
  const reports = shortageReportsOf(context.state, itemId);
  const events = reports.map(({ componentName, quantity, holder }) => ({
    event: "written_off",
    nomenclature: componentName,
    quantity,
    holder,
  }));
  const closed = reports.map((report) => ["incident", reduced(context, report, report.quantity)]);
  return [...closed, ...historyRow(context, { itemId, events })];
}
