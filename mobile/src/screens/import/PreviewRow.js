import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { useTranslation } from "react-i18next";
import { ChoiceField, ListRow, Stack, Text } from "../../components/Common";
import { formatQuantity, joinFacts } from "../../utils/quantities";

const numberOf = (item) => formatStockNumber(item) ?? item.partNumber;

function describeChange({ field, serialNumber, from, to }, t) {
  const shown = (value) => {
    if (value == null || value === "") return t("import.preview.empty");
    return field === "category"
      ? t(`inventory.categories.${value}`)
      : String(value).replace("shelf_life", "shelf life");
  };
  const name = t(`import.fields.${field}`);
  const subject = serialNumber ? t("import.preview.serialChange", { serialNumber, field: name }) : name;
  return t("import.preview.change", { field: subject, from: shown(from), to: shown(to) });
}

function linesOf({ changes, like, serialCount, onLoan, lostOrBroken }, t) {
  const likeFacts = like && [
    like.nomenclature,
    numberOf(like),
    like.location,
    formatQuantity(like.quantity, like.unitOfIssue),
  ];
  return [
    ...(changes ?? []).map((change) => describeChange(change, t)),
    like && t("import.preview.like", { item: joinFacts(...likeFacts) }),
    joinFacts(
      serialCount > 0 && t("import.preview.newSerials", { count: serialCount }),
      onLoan > 0 && t("import.totals.loans", { count: onLoan }),
      lostOrBroken > 0 && t("import.totals.broken", { count: lostOrBroken }),
    ),
  ].filter(Boolean);
}

/** One item of the file: what it is, what would happen to it, and any choice that it has. */
export function PreviewRow({ item, sectionName, answers, disabled, onAnswer }) {
  const { t } = useTranslation();
  const { row, rowCount, choice, count } = item;
  const chooser = ({ id, options, answer }, label) => (
    <ChoiceField
      compact
      options={options.map((value) => ({ value, label: t(`import.questions.options.${value}`) }))}
      value={answers?.[id] ?? answer}
      onChange={(value) => onAnswer(id, value)}
      {...{ label, disabled }}
    />
  );
  return (
    <Stack gap="xs">
      <ListRow
        variant="bare"
        title={item.nomenclature}
        subtitle={joinFacts(
          t("import.row", { row }),
          rowCount > 1 && t("import.preview.rows", { count: rowCount }),
          sectionName,
          numberOf(item),
          item.location,
          item.category && t(`inventory.categories.${item.category}`),
        )}
        trailing={
          <Text variant="label" tone="accent">
            {formatQuantity(item.quantity, item.unitOfIssue)}
          </Text>
        }
      />
      {linesOf(item, t).map((line, at) => (
        <Text key={at}>{line}</Text>
      ))}
      {count && chooser(count, t("import.preview.count", count))}
      {choice && chooser(choice, t("import.preview.choice", { row }))}
    </Stack>
  );
}
