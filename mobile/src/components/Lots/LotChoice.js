import { useTranslation } from "react-i18next";
import { today } from "../../actions/today";
import { chosenLot } from "../../queries/lots";
import { describeLot } from "../../utils/lots";
import { ChoiceField, useBoundField } from "../Common";

/** Which of `lotChoices` to take from. It opens with the usual one, and shows nothing for an item with no lots. */
export function LotChoice({ item, choices, value, ...field }) {
  const { t } = useTranslation();
  if (!choices.length) return null;
  const day = today();
  const options = choices.map((lot) => ({ value: lot.id, label: describeLot(lot, item, day) }));
  return <ChoiceField label={t("lots.choice")} options={options} value={chosenLot(choices, value).id} {...field} />;
}

export const LotField = ({ form, ...props }) => <LotChoice {...useBoundField(form, "lotId")} {...props} />;
