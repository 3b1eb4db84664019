import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Card, Notice, Page } from "../../components/Common";
import { Findings } from "./Findings";
import { Totals } from "./Totals";

export function ImportedPage({ result, section, onAnother }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Page title={t("import.title")}>
      <Card>
        <Notice tone="good" title={t("import.done", { section: section.name })} />
        <Totals answer={result} />
        <Button label={t("import.openInventory")} onPress={() => navigate("Inventory", { section: section.id })} />
        <Button variant="secondary" label={t("import.another")} onPress={onAnother} />
      </Card>
      <Findings isDone answer={result} />
    </Page>
  );
}
