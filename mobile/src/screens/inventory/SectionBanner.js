import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../components/Common";
import { t } from "../../i18n";

/**
 * A list's slim banner, which names the `choice` of useSectionChoice and, where there are several sections, changes
 * it. The section is kept in the screen's address unless `onChange` takes it.
 */
export function SectionBanner({ view, choice: { label, options, section }, onChange, ...banner }) {
  const navigation = useNavigation();
  const choice = {
    label: t("inspection.section"),
    options,
    value: section,
    onChange: onChange ?? ((chosen) => navigation.setParams({ section: chosen })),
  };
  return <Banner slim title={label} choice={view.sections().length > 1 && choice} {...banner} />;
}
