import { piecesOfQuantity, piecesPerUnit } from "@benchstock/domain/pieces.js";
import { i18n, t } from "../i18n";
import { formatQuantity } from "./quantities";

/** "HD, hundred". A unit that is already a word, or that has no standard code, stays as it is. */
export function spellOutUnit(unit) {
  const key = `units.names.${unit}`;
  return /^[A-Z]{2}$/.test(unit) && i18n.exists(key) ? t("units.spelledOut", { code: unit, name: t(key) }) : unit;
}

/** "0.04 HD (4 pieces)" for an item that is handed out by the piece, and "4 EA" for any other. */
export function formatWithPieces(quantity, item) {
  const written = formatQuantity(quantity, item.unitOfIssue);
  return piecesPerUnit(item)
    ? t("units.withPieces", { quantity: written, count: piecesOfQuantity(item, quantity) })
    : written;
}
