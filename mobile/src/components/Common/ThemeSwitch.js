import { useIsNarrow } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { chooseScheme, usePreferences } from "../../stores/preferences";
import { Chips } from "./Chips";

export function ThemeSwitch({ hideLabel }) {
  const scheme = usePreferences((state) => state.scheme);
  const isNarrow = useIsNarrow();
  const options = [
    { value: "light", label: t("common.theme.light"), icon: "sun" },
    { value: "dark", label: t("common.theme.dark"), icon: "moon" },
    { value: null, label: t("common.theme.system"), icon: "smartphone" },
  ];
  return (
    <Chips
      label={t("common.theme.label")}
      hideLabel={hideLabel}
      options={isNarrow ? options.map(({ value, label }) => ({ value, label })) : options}
      value={scheme}
      onChange={chooseScheme}
    />
  );
}
