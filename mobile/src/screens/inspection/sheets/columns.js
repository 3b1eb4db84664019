import { t } from "../../../i18n";

const NUMBER_COLUMNS = /^(onHand|out|missing|minimum|dueIn|suggested|expected|counted|difference|authorized|short)$/;

/**
 * Columns from the width of each in characters. Those that are not given one share the rest of the line. Their
 * headings are the `columns` of a `group` of texts.
 */
export const columnsOf = (widths, group = "inspection") =>
  Object.entries(widths).map(([name, width]) => ({
    heading: t(`${group}.columns.${name}`),
    width,
    isNumber: NUMBER_COLUMNS.test(name),
  }));
