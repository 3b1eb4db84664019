import { today } from "../../actions/today";
import { t } from "../../i18n";
import { chosenLot } from "../../queries/lots";
import { describeLot } from "../../utils/lots";
import { ChoiceField, useBoundField } from "../Common";

/** Which of `lotChoices` to take from. It opens with the usual one, and shows nothing for an item with no lots. */
export function LotChoice({ item, choices, value, ...field }) {
  if (!choices.length) return null;
  const day = today();
  const options = choices.map((lot) => ({ value: lot.id, label: describeLot(lot, item, day) }));
  return <ChoiceField label={t("lots.choice")} options={options} value={chosenLot(choices, value).id} {...field} />;
}

export const LotField = ({ form, ...props }) => <LotChoice {...useBoundField(form, "lotId")} {...props} />;
