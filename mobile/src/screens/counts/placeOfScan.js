import { unavailable } from "@benchstock/domain/changes/serials.js";
import { t } from "../../i18n";
import { idOfBinRow } from "../../queries/counts";
import { lookUp } from "../../queries/lookup";

/**
 * Where scanned or typed text leads among a count's rows: its `row`, and the `serial` to tick if it names one.
 * A `problem` says in words why it leads nowhere, or where the record has that serial instead.
 */
export function placeOfScan(view, rows, text) {
  const { serials, items, bin } = lookUp(view, text);
  const byId = new Map(rows.map((row) => [row.id, row]));
  const named = serials.filter(({ itemId }) => byId.has(itemId));
  if (named.length > 1) return { row: byId.get(named[0].itemId), problem: t("counts.scan.severalSerials") };
  if (named.length) {
    const [serial] = named;
    const row = byId.get(serial.itemId);
    return { row, serial, problem: serial.status !== "on_hand" && unavailable(serial).message };
  }
  const first = items.find(({ id }) => byId.has(id));
  const heading = byId.get(idOfBinRow(bin?.location ?? text));
  const row = heading && (!bin || first) ? heading : byId.get(first?.id);
  if (row) return { row };
  return { problem: t(serials.length || items.length ? "counts.scan.outside" : "counts.scan.nothing") };
}
