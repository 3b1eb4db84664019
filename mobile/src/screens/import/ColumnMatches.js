import { IMPORT_FIELDS, IMPORT_TITLES } from "@benchstock/domain/importing.js";
import { useState } from "react";
import { Caption, Card, ChoiceField, SmallButton, Text } from "../../components/Common";
import { t } from "../../i18n";

const LEFT_OUT = "leftOut";

/** What each column of the file holds. `chosen` and `onChange` map a field to its column. */
export function ColumnMatches({ header: { headerRow, columns }, chosen, disabled, onChange }) {
  const matches = chosen
    ? Object.entries(chosen)
    : columns.filter(({ field }) => field).map(({ field, index }) => [field, index]);
  const [isOpen, setOpen] = useState(false);
  const fieldAt = (index) => matches.find(([, column]) => column === index)?.[0] ?? LEFT_OUT;
  const nameOf = ({ heading, index }) => heading || t("import.columns.numbered", { number: index + 1 });
  const options = [LEFT_OUT, ...IMPORT_FIELDS].map((value) => ({ value, label: t(`import.fields.${value}`) }));
  const leftOut = columns.filter(({ index }) => fieldAt(index) === LEFT_OUT);
  const asHeaded = columns.filter(({ index, heading }) => heading === IMPORT_TITLES[fieldAt(index)]);
  const renamed = columns.filter((column) => !leftOut.includes(column) && !asHeaded.includes(column));

  function match(index, field) {
    const others = matches.filter(([other, column]) => other !== field && column !== index);
    onChange(Object.fromEntries(field === LEFT_OUT ? others : [...others, [field, index]]));
  }

  const toggle = (
    <SmallButton label={t(isOpen ? "common.done" : "import.columns.change")} onPress={() => setOpen(!isOpen)} />
  );
  const choiceOf = (column) => (
    <ChoiceField
      key={column.index}
      compact
      label={nameOf(column)}
      value={fieldAt(column.index)}
      onChange={(field) => match(column.index, field)}
      {...{ options, disabled }}
    />
  );
  const lineOf = (column) => (
    <Text key={column.index}>
      {t("import.columns.match", { heading: nameOf(column), field: t(`import.fields.${fieldAt(column.index)}`) })}
    </Text>
  );
  return (
    <Card title={t("import.columns.title")} aside={toggle}>
      <Caption>{headerRow ? t("import.columns.headerRow", { row: headerRow }) : t("import.columns.noHeader")}</Caption>
      {isOpen ? columns.map(choiceOf) : renamed.map(lineOf)}
      {!isOpen && asHeaded.length > 0 && (
        <Text>{t("import.columns.asHeaded", { headings: asHeaded.map(nameOf).join(", ") })}</Text>
      )}
      {!isOpen && leftOut.length > 0 && (
        <Caption>{t("import.columns.leftOut", { headings: leftOut.map(nameOf).join(", ") })}</Caption>
      )}
    </Card>
  );
}
