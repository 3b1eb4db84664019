import { can } from "@benchstock/domain/permissions.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { useTranslation } from "react-i18next";
import { describeShort } from "../../utils/kits";
import { joinFacts } from "../../utils/quantities";
import { Button, ListRow } from "../Common";

export function FillButton({ view, shortage, onFill }) {
  const { t } = useTranslation();
  const { item, serial, component } = shortage;
  if (item.deletedAt || !can(view.actor, "turnIn", item.sectionId)) return null;
  return (
    <Button
      compact
      variant="secondary"
      label={t("kits.fill.action")}
      fullLabel={joinFacts(t("kits.fill.action"), component.nomenclature, serial.serialNumber)}
      onPress={() => onFill(shortage)}
    />
  );
}

/** A row of `listShortages`, with its Fill button. Other props go to ListRow. */
export function ShortageRow({ view, shortage, onFill, ...row }) {
  const { component } = shortage;
  return (
    <ListRow
      title={component.nomenclature}
      subtitle={joinFacts(describeShort(component.short), formatStockNumber(component))}
      action={<FillButton {...{ view, shortage, onFill }} />}
      {...row}
    />
  );
}
