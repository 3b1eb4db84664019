/** A mark as it is printed, such as 7F3A-91C2-0B44-E5D8-1A60. Undefined for one that is no seal. */
export const printedSeal = (mark = "") =>
  mark
    .match(/^s(\w{20})$/)?.[1]
    .toUpperCase()
    .match(/.{4}/g)
    .join("-");

/** The mark that a person has typed from a sheet. No seal holds the letters that look like 0 and 1. */
export const markOfSeal = (typed) =>
  `s${typed.toLowerCase().replace(/\W/g, "").replace(/o/g, "0").replace(/[il]/g, "1")}`;
