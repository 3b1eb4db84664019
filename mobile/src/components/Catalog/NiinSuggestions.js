/** `{query, onPick}`: up to 20 records for what is typed; `onPick({niin, nomenclature, unitOfIssue})`. */
export const NiinSuggestions = () => null;
