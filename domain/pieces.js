import { isLent } from "./items.js";
import { fromThousandths, toThousandths } from "./quantity.js";
import { unitCodeOf } from "./units.js";

// One piece of each of these is a whole number of thousandths, which one piece of a dozen is not.
const PIECES_PER_UNIT = new Map([
  ["PR", 2],
  ["HD", 100],
  ["MX", 1000],
]);

/** How many pieces an item's unit holds, or undefined where it is not handed out by the piece. A tool moves whole. */
export const piecesPerUnit = (item) => (isLent(item) ? undefined : PIECES_PER_UNIT.get(unitCodeOf(item.unitOfIssue)));

/** Whether "4" means four pieces until the person says otherwise. Nuts go by the piece, and gloves by the pair. */
export const usuallyInPieces = (item) => piecesPerUnit(item) > 2;

export const quantityOfPieces = (item, pieces) => fromThousandths(toThousandths(pieces / piecesPerUnit(item)));

export const piecesOfQuantity = (item, quantity) => fromThousandths(toThousandths(quantity) * piecesPerUnit(item));

/** What a form starts with: one piece, or one unit. */
export const firstQuantityOf = (item) => (usuallyInPieces(item) ? quantityOfPieces(item, 1) : 1);
