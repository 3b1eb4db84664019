/** `{niin}`: the "unverified NIIN" flag, when these nine digits are not in the catalog. */
export const UnverifiedNiin = () => null;
