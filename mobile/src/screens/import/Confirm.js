import { Button, Caption, ErrorNotice, Text } from "../../components/Common";
import { t } from "../../i18n";
import { isLeftOut } from "./Findings";

const isTicked = ({ answer }) => answer === "file";

function labelOf({ itemCount, serialCount, changed }) {
  const updated = changed.filter(
    ({ changes, count }) => changes.some(isTicked) || (count && count.answer !== "keep"),
  ).length;
  if (updated && itemCount) return t("import.confirmBoth", { added: itemCount, updated });
  if (updated) return t("import.confirmChanges", { count: updated });
  if (itemCount) return t("import.confirm", { count: itemCount });
  return serialCount > 0 && t("import.confirmSerials", { count: serialCount });
}

/** The button that imports what the preview shows. */
export function Confirm({ answer, commit }) {
  const label = labelOf(answer);
  if (!label) return <Text tone="quiet">{t("import.nothingToDo")}</Text>;
  const leftOut = answer.problems.filter(isLeftOut).length;
  const assumed = answer.questions.filter(({ isAnswered }) => !isAnswered).length;
  const cautions = [
    assumed > 0 && t("import.assumed", { count: assumed }),
    leftOut > 0 && t("import.leftOut", { count: leftOut }),
  ].filter(Boolean);
  return (
    <>
      {cautions.length > 0 && <Caption tone="caution">{cautions.join(" ")}</Caption>}
      <ErrorNotice error={commit.error} />
      {commit.error && <Text variant="small">{t("import.interrupted")}</Text>}
      <Button icon="check" label={label} onPress={() => commit.run()} />
    </>
  );
}
