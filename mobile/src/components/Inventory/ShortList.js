import { foldForSearch, wordsOf } from "@benchstock/domain/search.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SearchField, Text } from "../Common";

const ROWS_SHOWN = 12;

/** Shows the first few of a list that may run to hundreds, with a search for the rest. `isPinned` rows come first. */
export function ShortList({ rows, searchLabel, textOf, isPinned = () => false, children: renderRow }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [pinned, others] = [rows.filter(isPinned), rows.filter((row) => !isPinned(row))];
  if (rows.length <= ROWS_SHOWN) return [...pinned, ...others].map(renderRow);
  const terms = wordsOf(query);
  const matches = others.filter((row) => terms.every((term) => foldForSearch(textOf(row)).includes(term)));
  const shown = [...pinned, ...matches.slice(0, Math.max(ROWS_SHOWN - pinned.length, 1))];
  return (
    <>
      <SearchField label={searchLabel} value={query} onChange={setQuery} />
      {shown.map(renderRow)}
      <Text variant="small" tone="quiet">
        {t("inventory.shownOf", { shown: shown.length, total: rows.length })}
      </Text>
    </>
  );
}
