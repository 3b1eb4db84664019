import { isLabelData, readBarcode } from "@benchstock/domain/barcodes.js";
import { comparable } from "@benchstock/domain/text.js";

function serialsNumbered(view, number, niin) {
  const wanted = comparable(number);
  const isOfLabel = (item) => item && !item.deletedAt && (!niin || !item.niin || item.niin === niin);
  return view
    .serials()
    .filter((serial) => comparable(serial.serialNumber) === wanted && isOfLabel(view.item(serial.itemId)));
}

/**
 * What scanned or typed text finds in an organization: its `reading`, the `serials` and `items` that match, the text
 * to ask the catalog for, and the one `target` that it names exactly, as `{itemId, serialId?}`, if there is one.
 */
export function lookUp(view, typed) {
  const reading = readBarcode(typed) ?? {};
  const words = isLabelData(typed) ? "" : typed.trim();
  const serial = reading.serial ?? words;
  // Nine typed digits may be a serial number as well as a NIIN.
  const serials = serial ? serialsNumbered(view, serial, words ? undefined : reading.niin) : [];
  const found = words ? view.findItems({ query: words }) : reading.niin ? view.findItems({ niin: reading.niin }) : [];
  const items = found.filter((item) => !serials.some(({ itemId }) => itemId === item.id));
  const namesItem = (item) =>
    (reading.niin && item.niin === reading.niin) || (words && comparable(item.partNumber ?? "") === comparable(words));
  // A label's serial settles which item is meant, and one that is not recorded must not lead to another.
  const named = [
    ...serials.map(({ itemId, id }) => ({ itemId, serialId: id })),
    ...(reading.serial ? [] : items.filter(namesItem).map(({ id }) => ({ itemId: id }))),
  ];
  return { reading, serials, items, catalogText: reading.niin ?? words, target: named.length === 1 ? named[0] : null };
}
