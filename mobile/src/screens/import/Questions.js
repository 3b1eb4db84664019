import { Caption, Card, ChoiceField } from "../../components/Common";
import { t } from "../../i18n";
import { formatDate } from "../../utils/dates";
import { startOfDay } from "../../utils/days";
import { spellOutUnit } from "../../utils/units";

function labelOfOption(option, { kind, readings, columns }, view) {
  if (kind === "unit") return spellOutUnit(option);
  if (kind === "category") return t(`inventory.categories.${option}`);
  if (columns?.[option]) return columns[option];
  if (readings) return formatDate(startOfDay(readings[option]));
  if (kind === "section" && option !== "leave_out") return view.section(option)?.name ?? "";
  return t(`import.questions.options.${option}`);
}

/** What the file leaves open, each with an answer already chosen. */
export function Questions({ questions, answers, view, disabled, onAnswer }) {
  if (!questions.length) return null;
  return (
    <Card title={t("import.questions.title")}>
      <Caption>{t("import.questions.hint")}</Caption>
      {questions.map((question) => {
        const { id, kind, subject, example, options, answer, row, count } = question;
        return (
          <ChoiceField
            key={id}
            label={t(`import.questions.labels.${kind}`, { subject, example })}
            hint={kind === "quantity" ? undefined : t("import.questions.rows", { row, count })}
            options={options.map((value) => ({ value, label: labelOfOption(value, question, view) }))}
            value={answers?.[id] ?? answer}
            disabled={disabled}
            onChange={(value) => onAnswer(id, value)}
          />
        );
      })}
    </Card>
  );
}
