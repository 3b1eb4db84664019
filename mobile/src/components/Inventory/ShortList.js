import { foldForSearch, parseSearch } from "@benchstock/domain/search.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SearchField, Text } from "../Common";

const ROWS_SHOWN = 12;

/** Shows the first few of a list that may run to hundreds, with a search for the rest. `isPinned` rows come first. */
export function ShortList({ rows, searchLabel, textOf, isPinned = () => false, children: renderRow }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  if (rows.length <= ROWS_SHOWN) return rows.map(renderRow);
  const { terms } = parseSearch(query);
  const matches = rows.filter((row) => terms.every((term) => foldForSearch(textOf(row)).includes(term)));
  const pinned = rows.filter((row) => isPinned(row) && !matches.slice(0, ROWS_SHOWN).includes(row));
  return (
    <>
      <SearchField label={searchLabel} value={query} onChange={setQuery} />
      {[...pinned, ...matches.slice(0, ROWS_SHOWN)].map(renderRow)}
      <Text variant="small" tone="quiet">
        {t("inventory.shownOf", { shown: Math.min(matches.length, ROWS_SHOWN), total: rows.length })}
      </Text>
    </>
  );
}
