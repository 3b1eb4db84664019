import { useState } from "react";
import { t } from "../../i18n";
import { likelyEquipment } from "../../queries/equipment";
import { RecentText } from "../Movement/RecentField";

/** The vehicle or machine that something is for. Recent ones are one tap. */
export function EquipmentField({ view, isNeeded, ...field }) {
  // Read once, so that a pull cannot move a choice under someone's finger.
  const [recent] = useState(() => likelyEquipment(view));
  return (
    <RecentText
      recent={recent}
      label={t("parts.equipment")}
      placeholder={t(isNeeded ? "parts.equipmentNeeded" : "parts.equipmentHint")}
      autoCapitalize="characters"
      {...field}
    />
  );
}
