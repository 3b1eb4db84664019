import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../../components/Common";

/** Keeps the `choice` of useSectionChoice in the screen's address. */
export function SectionFilter({ choice: { options, section }, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ChoiceField
      compact
      hideLabel
      label={t("inspection.section")}
      value={section}
      onChange={(chosen) => navigation.setParams({ section: chosen })}
      {...{ options, style }}
    />
  );
}
