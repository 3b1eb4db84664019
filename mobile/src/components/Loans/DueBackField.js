import { t } from "../../i18n";
import { DUE_CHOICES, formatDueTime } from "../../utils/dueBack";
import { Chips } from "../Common";

/** When a loan is due. `value` starts as USUAL_DUE_CHOICE, and `dueAtOf(value, view.now())` gives the `dueAt`. */
export function DueBackField(field) {
  const options = DUE_CHOICES.map((value) => ({ value, label: t(`loans.due.choices.${value}`) }));
  const other = DUE_CHOICES.includes(field.value) ? [] : [{ value: field.value, label: formatDueTime(field.value) }];
  return <Chips label={t("loans.due.label")} options={[...options, ...other]} {...field} />;
}
