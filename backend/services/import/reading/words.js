import { comparable } from "#domain/text.js";

const lettersOf = (written) => comparable(written).replace(/[^a-z]/g, "");

/** Looks a word up among the space-separated spellings of each value. */
function dictionary(spellings) {
  const byLetters = new Map();
  for (const value in spellings) for (const word of spellings[value].split(" ")) byLetters.set(word, value);
  return (written) => byLetters.get(lettersOf(written));
}

/** The first value whose pattern the text holds. */
const guesser = (patterns) => (written) =>
  Object.keys(patterns).find((value) => patterns[value].test(comparable(written)));

export const knownCategory = dictionary({
  bench_stock: "benchstock bench",
  tool: "tool tools",
  pol: "pol",
  serialized: "serialized serialised",
  other: "other",
});

export const guessCategory = guesser({
  tool: /\b(tool|tmde|wrench|test equip|gauge)/,
  pol: /\b(cl(ass)?\W*(iii|3)(?![i\d])|iii\b|pol\b|oils?\b|lub|petrol|fluid|grease|fuel|hazmat|solvent)/,
  bench_stock: /\b(stock|parts?\b|hardware|fastener|consumable|material|expendable|cl(ass)?\W*(ix|9)\b)/,
});

export const knownStatus = dictionary({
  on_hand: "onhand available instock serviceable svc in checkedin ok good ready onshelf fmc new",
  issued: "issued signedout checkedout out onloan loaned loanedout lent borrowed fitted",
  unserviceable: "unserviceable unsvc broken",
  lost: "lost",
  turned_in: "turnedin lefttheunit",
});

/** An issued serial whose holder is a vehicle or a machine. */
export const saysFitted = (written = "") => /^fitted$/i.test(written);

const OUT_OF_ORDER =
  /\b(un-?ser|unsvc|u\/s\b|broke|damaged|defect|faulty|inop|nmc|deadlined?\b|dead\b|condemned|bad\b|repair\b|maint|(not|non)\W?(work|func|serv|oper|usab)|unusable|unavail|not avail|dnu\b|do not use|out of (service|order))/;

export const guessStatus = guesser({
  lost: /\b(lost|missing|stolen)/,
  unserviceable: OUT_OF_ORDER,
  turned_in: /\b(dispos|scrap|retired|transferred|sold\b|written off|drmo)/,
  issued: /\b((signed|checked|loaned) ?out|on loan)/,
});

/** True, false, or undefined for any other text. */
export const yesOrNo = (written) =>
  /^(y(es)?|true|x)$/i.test(written) ? true : /^(no?|false)$/i.test(written) ? false : undefined;

/** The status to suggest for a word, which may be a yes or a no under a heading such as "Serviceable". */
export function statusUnder(heading, word) {
  if (yesOrNo(word) === undefined) return guessStatus(word);
  const named = knownStatus(heading) ?? guessStatus(heading) ?? (/issued|in use/i.test(heading) ? "issued" : "on_hand");
  if (yesOrNo(word)) return named;
  return named === "on_hand" ? "unserviceable" : "on_hand";
}

/**
 * The status to suggest for a condition that may mean "not usable"; nothing for any other. `isCode` says that the
 * column holds supply condition codes, where F is unserviceable and not "fair".
 */
export function statusOfCondition(written, isCode) {
  if (isCode && /^[e-hj-np]$/i.test(written)) return "unserviceable";
  const status = guessStatus(written);
  return status === "lost" || status === "unserviceable" ? status : undefined;
}

export const guessDueReason = guesser({
  calibration: /\b(cal|tmde)/,
  inspection: /\b(insp|test)/,
  shelf_life: /\b(exp|shelf|use by|best before)/,
});
