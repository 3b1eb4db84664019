import { useTranslation } from "react-i18next";
import { Chips } from "../../components/Common";

/** Whether the tools that a count lacks are reported lost, which is `true`, or were never owned. */
export function MissingTools(field) {
  const { t } = useTranslation();
  const options = [true, false].map((value) => ({
    value,
    label: t(`counts.missingTools.${value ? "lost" : "notOwned"}`),
  }));
  return <Chips label={t("counts.missingTools.label")} options={options} {...field} />;
}
