import { catalogQuery, MAX_SUGGESTIONS, mergeSuggestions, recordMatches } from "@benchstock/domain/catalog.js";
import { useMemo } from "react";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { Stack } from "../Common";
import { CatalogRow } from "./CatalogRow";
import { useCatalogMatches } from "./useCatalogMatches";

// The organization's own NIINs lead the list, and leave room for the catalog's.
const OWN_FIRST = MAX_SUGGESTIONS / 2;

function ownRecords(view, asked) {
  const records = new Map();
  for (const item of view.findItems({ query: asked.prefix ?? asked.terms.join(" ") })) {
    if (item.niin && recordMatches(item, asked)) records.set(item.niin + item.unitOfIssue, item);
    if (records.size === MAX_SUGGESTIONS) break;
  }
  return [...records.values()];
}

/** Up to 20 records for what is typed; `onPick({fsc, niin, nomenclature, unitOfIssue})`. The unit may be empty. */
export function NiinSuggestions({ query, onPick }) {
  const view = useView();
  const asked = useMemo(() => catalogQuery(query), [query]);
  const own = useMemo(() => (asked ? ownRecords(view, asked) : []), [view, asked]);
  const { records } = useCatalogMatches(query);
  const listed = asked ? records.filter((record) => recordMatches(record, asked)) : [];
  const suggestions = mergeSuggestions(own.slice(0, OWN_FIRST), listed, own);
  if (!suggestions.length) return null;
  return (
    <Stack gap="xs" role="group" aria-label={t("catalog.suggestions")}>
      {suggestions.map((record) => (
        <CatalogRow
          key={record.niin + record.unitOfIssue}
          variant="tinted"
          record={record}
          note={own.includes(record) && t("catalog.own")}
          onPress={() => onPick({ ...record, fsc: record.fsc ?? listed.find(({ niin }) => niin === record.niin)?.fsc })}
        />
      ))}
    </Stack>
  );
}
