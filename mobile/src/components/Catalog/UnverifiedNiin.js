import { t } from "../../i18n";
import { Pill } from "../Common";
import { useCatalogMatches } from "./useCatalogMatches";

/** The "unverified NIIN" flag, when these nine digits are not in the catalog. */
export function UnverifiedNiin({ niin }) {
  const isWhole = /^\d{9}$/.test(niin ?? "");
  const { records, settled, unchecked } = useCatalogMatches(isWhole ? niin : "");
  if (!isWhole || !settled || records.length) return null;
  if (unchecked) return <Pill tone="quiet" icon="clock" label={t("catalog.unchecked")} />;
  return <Pill tone="caution" icon="alert-triangle" label={t("catalog.unverified")} />;
}
