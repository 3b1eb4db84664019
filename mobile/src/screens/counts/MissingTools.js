import { Chips } from "../../components/Common";
import { t } from "../../i18n";

/** Whether the tools that a count lacks are reported lost, which is `true`, or were never owned. */
export function MissingTools(field) {
  const options = [true, false].map((value) => ({
    value,
    label: t(`counts.missingTools.${value ? "lost" : "notOwned"}`),
  }));
  return <Chips label={t("counts.missingTools.label")} options={options} {...field} />;
}
