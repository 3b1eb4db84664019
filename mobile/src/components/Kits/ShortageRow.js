import { can } from "@benchstock/domain/permissions.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { t } from "../../i18n";
import { describeShort } from "../../utils/kits";
import { joinFacts } from "../../utils/quantities";
import { ListRow, SmallButton } from "../Common";

export function FillButton({ view, shortage, onFill, grows }) {
  const { item, serial, component } = shortage;
  if (item.deletedAt || !can(view.actor, "turnIn", item.sectionId)) return null;
  return (
    <SmallButton
      label={t("kits.fill.action")}
      fullLabel={joinFacts(t("kits.fill.action"), component.nomenclature, serial.serialNumber)}
      grows={grows}
      onPress={() => onFill(shortage)}
    />
  );
}

/** A row of `listShortages`, in its kit's card. */
export function ShortageRow({ view, shortage, onFill }) {
  const { component } = shortage;
  return (
    <ListRow
      variant="bare"
      title={component.nomenclature}
      subtitle={joinFacts(describeShort(component.short), formatStockNumber(component))}
      action={<FillButton {...{ view, shortage, onFill }} />}
    />
  );
}
