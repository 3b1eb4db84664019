import { useState } from "react";
import { View } from "react-native";
import { saveProblemRows } from "../../actions/imports";
import { Caption, Card, ErrorNotice, SmallButton, Text } from "../../components/Common";
import { useAction } from "../../hooks/useAction";
import { t } from "../../i18n";
import { joinFacts } from "../../utils/quantities";

const MORE_AT_A_TIME = 100;

function FindingList({ name, findings, shownAtFirst, tone, children }) {
  const [shown, setShown] = useState(shownAtFirst);
  if (!findings.length) return null;
  const hidden = findings.length - shown;
  return (
    <Card title={t(`import.findings.${name}`, { count: findings.length })}>
      <Caption>{t(`import.findings.${name}Hint`)}</Caption>
      {findings.slice(0, shown).map(({ row, column, message }, at) => (
        <View key={at}>
          {!!row && (
            <Text variant="label" tone={tone}>
              {joinFacts(t("import.row", { row }), column)}
            </Text>
          )}
          <Text>{message}</Text>
        </View>
      ))}
      {hidden > 0 && (
        <SmallButton
          label={t("import.findings.more", { count: Math.min(hidden, MORE_AT_A_TIME) })}
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
      {children}
    </Card>
  );
}

function SaveProblemRows({ csv }) {
  const save = useAction(() => saveProblemRows(csv));
  return (
    <>
      <ErrorNotice error={save.error} onRetry={save.retry} />
      <SmallButton icon="download" label={t("import.findings.save")} onPress={save.run} />
    </>
  );
}

export const isLeftOut = ({ code }) => code !== "already_there";

// Before the import, the questions and the preview show these, each with its choice.
const SHOWN_AS_A_CHOICE = ["assumed", "differs", "possibly_there", "unticked"];

/** What an import has to say about rows, with those that need correcting first. */
export function Findings({ answer: { problems, warnings, problemRows }, isDone }) {
  const isShown = ({ code }) => isDone || !SHOWN_AS_A_CHOICE.includes(code);
  const isSkipped = ({ code }) => code === "no_item";
  const toCheck = warnings.filter((warning) => isShown(warning) && !isSkipped(warning));
  return (
    <>
      <FindingList name="problems" tone="bad" shownAtFirst={10} findings={problems.filter(isLeftOut).filter(isShown)}>
        {!!problemRows && <SaveProblemRows csv={problemRows} />}
      </FindingList>
      <FindingList name="warnings" tone="caution" shownAtFirst={3} findings={toCheck} />
      <FindingList name="skipped" tone="quiet" shownAtFirst={3} findings={warnings.filter(isSkipped)} />
    </>
  );
}
