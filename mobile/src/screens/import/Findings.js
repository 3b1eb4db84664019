import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Card, Text } from "../../components/Common";
import { joinFacts } from "../../utils/quantities";

const MORE_AT_A_TIME = 100;

function FindingList({ name, findings, shownAtFirst, tone }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(shownAtFirst);
  if (!findings.length) return null;
  const hidden = findings.length - shown;
  return (
    <Card title={t(`import.findings.${name}`, { count: findings.length })}>
      <Text variant="small" tone="quiet">
        {t(`import.findings.${name}Hint`)}
      </Text>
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
        <Button
          compact
          variant="secondary"
          label={t("import.findings.more", { count: Math.min(hidden, MORE_AT_A_TIME) })}
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </Card>
  );
}

const isAlreadyThere = ({ code }) => code === "already_there";

/** What an import has to say about rows, with those that need correcting first. */
export function Findings({ answer: { problems, warnings } }) {
  const faults = problems.filter((problem) => !isAlreadyThere(problem));
  return (
    <>
      <FindingList name="problems" tone="bad" shownAtFirst={10} findings={faults} />
      <FindingList name="warnings" tone="caution" shownAtFirst={3} findings={warnings} />
      <FindingList name="known" tone="quiet" shownAtFirst={3} findings={problems.filter(isAlreadyThere)} />
    </>
  );
}
