import { t } from "../../i18n";
import { SmallButton } from "./Button";
import { Card } from "./Card";

/** Holds a screen's filters. Clear is enabled while `active`. */
export function FilterCard({ active = true, onClear, children }) {
  const clear = <SmallButton icon="x" label={t("common.clearFilters")} disabled={!active} onPress={onClear} />;
  return (
    <Card title={t("common.filters")} aside={clear}>
      {children}
    </Card>
  );
}
