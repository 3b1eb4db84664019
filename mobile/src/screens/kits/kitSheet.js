import { componentsShort, piecesShort, quantityIn, reportsOfKit } from "@benchstock/domain/kits/shortages.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { t } from "../../i18n";
import { componentsOfItem } from "../../queries/kits";
import { formatDateTime } from "../../utils/dates";
import { describeLastCheck, describeShort, nameOfKit } from "../../utils/kits";
import { joinFacts } from "../../utils/quantities";
import { columnsOf } from "../inspection/sheets/columns";
import { pagesHtml } from "../inspection/sheets/pages";

const table = (caption, widths, rows) => ({ caption, rows, columns: columnsOf(widths, "kits") });

function shortagesTable(view, serial) {
  const describe = ({ since, holder }) => joinFacts(formatDateTime(since), holder);
  const rows = componentsShort(view.state, serial).map((component) => [
    formatStockNumber(component),
    component.nomenclature,
    component.short,
    reportsOfKit(view.state, serial, component.id).map(describe).join("; ") || t("kits.sheet.writtenOff"),
  ]);
  const widths = { nsn: 16, component: null, short: 5, reported: 34 };
  return table(t("kits.sheet.shortages", { count: rows.length }), widths, rows);
}

/** A kit's list as a printable page. With no `serial`, what is on hand is left to be filled in. */
export function kitHtml(view, item, serial, membership) {
  const rows = componentsOfItem(view, item.id).map((component) => {
    const short = quantityIn(serial?.short, component.id);
    const onHand = serial ? component.quantity - short : "";
    return [formatStockNumber(component), component.nomenclature, component.quantity, onHand, short || ""];
  });
  const widths = { nsn: 16, component: null, authorized: 10, onHand: 7, short: 5 };
  const list = table(t("kits.components", { count: rows.length }), widths, rows);
  const holder = serial?.holder && t("kits.heldBy", serial);
  return pagesHtml({
    title: t("kits.sheet.title"),
    facts: [
      t("inspection.page.unit", { ...membership, section: view.section(item.sectionId)?.name }),
      joinFacts(serial ? nameOfKit(item, serial) : item.nomenclature, formatStockNumber(item), holder),
      ...(serial ? [joinFacts(describeShort(piecesShort(serial)), describeLastCheck(serial))] : []),
      joinFacts(
        t("inspection.page.printed", { time: formatDateTime(view.now()) }),
        (serial?.pending || view.state.kit(item.id).pending) && t("kits.sheet.notSent"),
      ),
    ],
    seal: view.seal,
    tables: serial?.short ? [shortagesTable(view, serial), list] : [list],
    signers: [t("kits.sheet.issuedBy"), t("kits.sheet.receivedBy")],
  });
}
