import { useMemo, useState } from "react";
import { t } from "../../../i18n";
import { sortRows } from "../../../queries/sorting";

/** A column whose label is `common.table.columns.KEY`, and which sorts by its `text` unless it says otherwise. */
export const namedColumn = (key, width, fields) => ({
  key,
  width,
  label: t(`common.table.columns.${key}`),
  sortBy: fields.text,
  ...fields,
});

const widthOf = (columns) => columns.reduce((sum, { width }) => sum + width, 0);

const onOwnLine = (column) => (column.mayTakeLine ? { ...column, width: 0, ownLine: true } : column);

/** The columns that fit. Those with the highest `optional` are left out first, and then one may take its own line. */
export function fittingColumns(columns, room) {
  let shown = columns;
  const spare = columns.filter(({ optional }) => optional).sort((a, b) => b.optional - a.optional);
  for (const column of spare) if (widthOf(shown) > room) shown = shown.filter((other) => other !== column);
  if (widthOf(shown) > room) shown = shown.map(onOwnLine);
  return { shown, width: widthOf(shown) };
}

/** A heading's first press sorts text upward and numbers downward, the second turns that, and the third undoes it. */
export function nextSort(sort, { key, isNumber = false }) {
  if (sort?.key !== key) return { key, descending: isNumber };
  return sort.descending === isNumber ? { key, descending: !isNumber } : null;
}

export function applySort(rows, columns, sort) {
  const column = columns.find(({ key }) => key === sort?.key);
  return column ? sortRows(rows, column, sort.descending) : rows;
}

/** A Table's `rows`, `sort` and `onSort`. */
export function useSorted(unsorted, columns) {
  const [sort, onSort] = useState(null);
  const rows = useMemo(() => applySort(unsorted, columns, sort), [unsorted, columns, sort]);
  return { rows, sort, onSort };
}
