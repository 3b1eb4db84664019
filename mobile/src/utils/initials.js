const RANKS = new Set(
  `pvt pfc spc cpl lcpl sgt ssg ssgt sfc tsgt gysgt msg msgt mgysgt smsgt cmsgt sgm sgtmaj csm ab amn sra sa sn sr fn po
  cpo scpo mcpo wo cwo cdt ens lt ltjg cpt capt maj lcdr cdr ltc ltcol col bg mg gen adm mr mrs ms dr private specialist
  corporal staff master sergeant chief airman seaman lieutenant captain major colonel`.split(/\s+/),
);

// Many ranks and every pay grade have a digit, such as PV2, 1SG, CW3, MM2 and E-5.
const isRank = (word) => /\d/.test(word) || RANKS.has(word.replaceAll(".", "").toLowerCase());

/** The first letter of a name after its rank. Half of a shop would otherwise be an S. */
export function initialOf(name) {
  const words = name.trim().split(/\s+/);
  const [letter = ""] = words.find((word) => !isRank(word)) ?? words.at(-1);
  return letter.toUpperCase();
}
