import * as v from "valibot";

export const MAX_QUANTITY = 999_999_999;

// Sums are made in whole thousandths, where floating point is exact.
export const toThousandths = (quantity) => Math.round(quantity * 1000);
export const fromThousandths = (thousandths) => thousandths / 1000;
export const addQuantities = (a, b) => fromThousandths(toThousandths(a) + toThousandths(b));

export const signedQuantitySchema = v.pipe(
  v.number("Enter a number."),
  v.check((value) => Math.abs(value) <= MAX_QUANTITY, "Enter at most 999,999,999."),
  v.check((value) => fromThousandths(toThousandths(value)) === value, "Use at most three decimals."),
);

export const quantitySchema = v.pipe(signedQuantitySchema, v.minValue(0, "Enter zero or more."));

const SPELLINGS = [
  { pattern: /^(\d+\.?\d*|\.\d+)$/, decimal: "." },
  { pattern: /^\d*,\d+$/, decimal: "," },
  { pattern: /^[1-9]\d{0,2}([,\s']\d{3})+(\.\d+)?$/, decimal: "." },
  { pattern: /^[1-9]\d{0,2}([.\s']\d{3})+(,\d+)?$/, decimal: "," },
];

/** Every number that typed text can mean: none, one, or two for text like `1,000`. */
export function readingsOfQuantity(typed) {
  const written = typed.trim();
  const spellings = SPELLINGS.filter(({ pattern }) => pattern.test(written));
  // The app writes decimals with a point, so a lone point is never a thousands mark.
  const possible = spellings[0] === SPELLINGS[0] ? [SPELLINGS[0]] : spellings;
  const readings = possible.map(({ decimal }) => {
    const [whole, fraction = ""] = written.split(decimal);
    return Number(`0${whole.replace(/\D/g, "")}.${fraction}`);
  });
  return [...new Set(readings)];
}

/** A quantity as a person types it, with a decimal point or comma. */
export const typedQuantitySchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const readings = readingsOfQuantity(dataset.value);
    if (readings.length === 1) return readings[0];
    const [small, large] = readings;
    const question = `Do you mean ${large} or ${small}? Type it that way.`;
    addIssue({ message: readings.length ? question : "Enter a number, such as 4 or 2.5." });
    return NEVER;
  }),
  quantitySchema,
);
