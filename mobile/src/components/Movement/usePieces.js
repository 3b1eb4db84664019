import { piecesOfQuantity, piecesPerUnit, quantityOfPieces, usuallyInPieces } from "@benchstock/domain/pieces.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useState } from "react";
import * as v from "valibot";
import { t } from "../../i18n";

/** The form's value for typed pieces. It is empty when they have a `problem`, so that the form cannot be sent. */
function readPieces(item, text) {
  const { issues, output } = v.safeParse(typedQuantitySchema, text);
  const problem = issues?.[0].message ?? (Number.isInteger(output) ? undefined : t("units.wholePieces"));
  return { text, problem, value: problem ? "" : String(quantityOfPieces(item, output)) };
}

/**
 * Shows a form's quantity in pieces, while the form itself always holds units of issue. Takes and gives a field's
 * `{value, onChange, error}`, with `countIn` for the CountIn chips, which keep the number and change its meaning.
 */
export function usePieces(item, field) {
  const [inPieces, setInPieces] = useState(() => usuallyInPieces(item));
  const [typed, setTyped] = useState(null);
  const current = typed?.value === field.value ? typed : null;
  const showsPieces = inPieces && !!piecesPerUnit(item);
  const value = showsPieces
    ? (current?.text ?? (field.value && String(piecesOfQuantity(item, Number(field.value)))))
    : field.value;

  function typePieces(text) {
    const read = readPieces(item, text);
    setTyped(read);
    field.onChange(read.value);
  }

  function switchTo(pieces) {
    if (pieces === showsPieces) return;
    setInPieces(pieces);
    (pieces ? typePieces : field.onChange)(value);
  }

  const countIn = { value: showsPieces, onChange: switchTo };
  if (!showsPieces) return { ...field, countIn };
  return { value, onChange: typePieces, error: field.error && (current?.problem ?? field.error), countIn };
}
