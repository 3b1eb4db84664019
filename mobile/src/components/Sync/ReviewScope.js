import { useNavigation } from "@react-navigation/native";
import { ALL } from "../../hooks/useSectionChoice";
import { t } from "../../i18n";
import { Chip, Notice, Row } from "../Common";

/** Says what a list of reviews leaves out: other sections', and those that the member may not read. */
export function ReviewScope({ choice: { section, label }, unreadable }) {
  const navigation = useNavigation();
  const showAll = () => navigation.setParams({ section: ALL });
  return (
    <>
      {section !== ALL && (
        <Row>
          <Chip selected icon="x" label={t("dashboard.onlySection", { name: label })} onPress={showAll} />
        </Row>
      )}
      {unreadable > 0 && <Notice icon="lock" message={t("dashboard.unreadableReviews", { count: unreadable })} />}
    </>
  );
}
