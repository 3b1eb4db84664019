import { useNavigation } from "@react-navigation/native";
import { Button, Card, Notice, Page } from "../../components/Common";
import { t } from "../../i18n";
import { Findings } from "./Findings";
import { Totals } from "./Totals";

const sendsRowsElsewhere = ({ id, answer }, section) =>
  id.startsWith("section:") && answer !== section.id && answer !== "leave_out";

export function ImportedPage({ result, section, onAnother }) {
  const { navigate } = useNavigation();
  const isSpread = result.questions.some((question) => sendsRowsElsewhere(question, section));
  const openInventory = () => navigate("Inventory", { section: isSpread ? undefined : section.id });
  return (
    <Page title={t("import.title")}>
      <Card>
        <Notice tone="good" title={t(isSpread ? "import.doneInSections" : "import.done", { section: section.name })} />
        <Totals answer={result} />
        <Button label={t("import.openInventory")} onPress={openInventory} />
        <Button variant="secondary" label={t("import.another")} onPress={onAnother} />
      </Card>
      <Findings isDone answer={result} />
    </Page>
  );
}
