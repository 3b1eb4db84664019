const WORDS_BY_CODE = {
  AM: "ampoule",
  AT: "assortment",
  AY: "assembly assemblies",
  BA: "ball",
  BD: "bundle",
  BE: "bale",
  BF: "boardfoot boardfeet",
  BG: "bag",
  BK: "book",
  BL: "barrel",
  BO: "bolt",
  BR: "bar",
  BT: "bottle btl",
  BX: "box boxes",
  CA: "cartridge",
  CL: "coil",
  CN: "can",
  CO: "container",
  CS: "case",
  CY: "cylinder",
  DR: "drum",
  DZ: "dozen doz",
  EA: "each piece pcs",
  FT: "foot feet",
  GL: "gallon gal",
  GR: "gross",
  HD: "hundred",
  HK: "hank",
  IN: "inch inches",
  JR: "jar",
  KT: "kit",
  LB: "pound lbs",
  LG: "length",
  LI: "liter litre",
  LT: "lot",
  MR: "meter metre",
  MX: "thousand",
  OT: "outfit",
  OZ: "ounce",
  PD: "pad",
  PG: "package pack pkg",
  PM: "plate",
  PR: "pair",
  PT: "pint",
  PZ: "packet",
  QT: "quart qts",
  RL: "reel",
  RM: "ream",
  RO: "roll",
  SE: "set",
  SF: "squarefoot squarefeet",
  SH: "sheet",
  SL: "spool",
  SP: "strip",
  SX: "stick",
  SY: "squareyard",
  TN: "ton",
  TU: "tube",
  VI: "vial",
  YD: "yard",
};

const CODE_OF_WORD = new Map(
  Object.entries(WORDS_BY_CODE).flatMap(([code, words]) =>
    words.split(" ").flatMap((word) => [word, `${word}s`].map((form) => [form, code])),
  ),
);

/** A unit of issue as its two-letter code, where it is a word that has one. */
export function unitCodeOf(written) {
  const letters = written.toLowerCase().replace(/[\s.]/g, "");
  return CODE_OF_WORD.get(letters) ?? (/^[a-z]{2}$/.test(letters) ? letters : written).toUpperCase();
}

export const UNIT_CODES = Object.keys(WORDS_BY_CODE);

/** Whether text is one of the usual units, as a code or a word. */
export const isKnownUnit = (written) => Object.hasOwn(WORDS_BY_CODE, unitCodeOf(written));
