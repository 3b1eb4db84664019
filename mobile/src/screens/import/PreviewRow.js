import { numberOfItem } from "@benchstock/domain/stockNumber.js";
import { asTickBox, ChoiceField, ListRow, Stack, Text } from "../../components/Common";
import { t } from "../../i18n";
import { formatDate } from "../../utils/dates";
import { startOfDay } from "../../utils/days";
import { describeLotEdits } from "../../utils/lots";
import { formatQuantity, joinFacts } from "../../utils/quantities";

function describeChange({ field, serialNumber, from, to }) {
  const shown = (value) => {
    if (value == null || value === "") return t("import.preview.empty");
    if (/dueOn$/i.test(field)) return formatDate(startOfDay(value));
    return field === "category"
      ? t(`inventory.categories.${value}`)
      : String(value).replace("shelf_life", "shelf life");
  };
  const name = t(`import.fields.${field}`);
  const subject = serialNumber ? t("import.preview.serialChange", { serialNumber, field: name }) : name;
  return t("import.preview.change", { field: subject, from: shown(from), to: shown(to) });
}

function linesOf({ changes, like, gone, serialCount, onLoan, lostOrBroken, lots }) {
  const likeFacts = like && [
    like.nomenclature,
    numberOfItem(like),
    like.location,
    formatQuantity(like.quantity, like.unitOfIssue),
  ];
  return [
    like && t("import.preview.like", { item: joinFacts(...likeFacts) }),
    lots && describeLotEdits(lots),
    gone && t("import.preview.gone", { gone }),
    joinFacts(
      !changes && serialCount > 0 && t("import.preview.newSerials", { count: serialCount }),
      onLoan > 0 && t("import.totals.loans", { count: onLoan }),
      lostOrBroken > 0 && t("import.totals.broken", { count: lostOrBroken }),
    ),
  ].filter(Boolean);
}

const describeCount = (count) =>
  t(count.from === count.quantity ? "import.preview.countBeforeMoves" : "import.preview.count", count);

/** One item of the file: what it is, what would happen to it, and a tick or a choice for each part of that. */
export function PreviewRow({ item, sectionName, answers, disabled, onAnswer }) {
  const { row, rowCount, choice, count, add, changes, serialCount } = item;

  /** Makes a row the tick box of a choice between two answers. */
  function tickOf({ id, answer }, ticked, unticked) {
    const isTicked = (answers?.[id] ?? answer) === ticked;
    return { ...asTickBox(isTicked), disabled, onPress: () => onAnswer(id, isTicked ? unticked : ticked) };
  }
  const adding = add && tickOf(add, "add", "leave_out");

  const labelOf = (option, results) =>
    results && option !== "keep"
      ? t(`import.preview.results.${option}`, { quantity: formatQuantity(results[option], item.unitOfIssue) })
      : t(`import.questions.options.${option}`);
  const chooser = ({ id, options, answer, results }, label) => (
    <ChoiceField
      options={options.map((value) => ({ value, label: labelOf(value, results) }))}
      value={answers?.[id] ?? answer}
      onChange={(value) => onAnswer(id, value)}
      label={label}
      disabled={disabled}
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
          numberOfItem(item),
          item.location,
          item.category && t(`inventory.categories.${item.category}`),
          item.dueOn && t("import.preview.due", { day: formatDate(startOfDay(item.dueOn)) }),
        )}
        trailing={
          <Text variant="label" tone="accent">
            {formatQuantity(item.quantity, item.unitOfIssue)}
          </Text>
        }
        {...(!changes && adding)}
      />
      {changes?.map((change) => (
        <ListRow
          key={change.id}
          variant="tinted"
          isCompact
          title={describeChange(change)}
          subtitle={change.isConflict && t("import.preview.conflict")}
          {...tickOf(change, "file", "app")}
        />
      ))}
      {changes && adding && (
        <ListRow
          variant="tinted"
          isCompact
          title={t("import.preview.newSerials", { count: serialCount })}
          {...adding}
        />
      )}
      {linesOf(item).map((line) => (
        <Text key={line}>{line}</Text>
      ))}
      {count && chooser(count, describeCount(count))}
      {choice && chooser(choice, t("import.preview.choice", { row }))}
    </Stack>
  );
}
