import { useState } from "react";
import { MissingPage, NotAllowedPage } from "./NotHere";

/**
 * Gives `{page}` to show in a form's place, until the `rows` that it needs are on the device and the member may use
 * it. From then on it gives `{rows}`, whatever a pull takes away, so that nothing typed is lost.
 */
export function useFormGate({ title, view, rows, isAllowed }) {
  const [openedWith, setOpenedWith] = useState(null);
  const hasRows = Object.values(rows).every(Boolean) && view.sections().length > 0;
  if (openedWith) return { rows: hasRows ? rows : openedWith };
  if (!hasRows || view.isPartlyRead) return { page: <MissingPage title={title} view={view} /> };
  if (!isAllowed(rows)) return { page: <NotAllowedPage title={title} /> };
  setOpenedWith(rows);
  return { rows };
}
