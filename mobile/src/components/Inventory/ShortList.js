import { rowsHolding } from "@benchstock/domain/searchRows.js";
import { useState } from "react";
import { t } from "../../i18n";
import { Caption, SearchField } from "../Common";

const ROWS_SHOWN = 12;

/**
 * Shows the first few of a list that may run to hundreds, with a search for the rest. `isPinned` rows come first.
 * `searchProps` may add to the search field's.
 */
export function ShortList(props) {
  const {
    rows,
    searchLabel,
    searchProps = (field) => field,
    textOf,
    isPinned = () => false,
    children: renderRow,
  } = props;
  const [query, setQuery] = useState("");
  if (rows.length <= ROWS_SHOWN) return rows.map(renderRow);
  const first = rowsHolding(query, rows, textOf).slice(0, ROWS_SHOWN);
  const shown = [...rows.filter((row) => isPinned(row) && !first.includes(row)), ...first];
  return (
    <>
      <SearchField label={searchLabel} {...searchProps({ value: query, onChange: setQuery })} />
      {shown.map(renderRow)}
      <Caption>{t("inventory.shownOf", { shown: shown.length, total: rows.length })}</Caption>
    </>
  );
}
