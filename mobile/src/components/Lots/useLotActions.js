import { isPastDue } from "@benchstock/domain/dueDates.js";
import { can } from "@benchstock/domain/permissions.js";
import { useState } from "react";
import { today } from "../../actions/today";
import { t } from "../../i18n";
import { NO_LOT } from "../../queries/lots";
import { nameOfLot } from "../../utils/lots";
import { joinFacts } from "../../utils/quantities";
import { IconButton, Row, SmallButton } from "../Common";
import { EditLotDialog, WriteOffDialog } from "./LotDialogs";

/** Gives `buttonsOf(item, lot)` for a lot's row, and their `dialog`, which stays outside a list that recycles its rows. */
export function useLotActions(view) {
  const [open, setOpen] = useState(null);

  function buttonsOf(item, lot) {
    if (!can(view.actor, "manageItems", item.sectionId)) return null;
    const opens = (Dialog) => () => setOpen({ Dialog, item, lot });
    const named = (key) => `${t(key)}: ${joinFacts(item.nomenclature, nameOfLot(lot))}`;
    const button = (key, Dialog) => <SmallButton label={t(key)} fullLabel={named(key)} onPress={opens(Dialog)} />;
    if (lot.id === NO_LOT) return button("lots.divide", EditLotDialog);
    return (
      <Row gap="xs">
        {isPastDue(lot, today()) && button("lots.writeOff.action", WriteOffDialog)}
        <IconButton icon="edit-2" label={named("lots.edit")} onPress={opens(EditLotDialog)} />
      </Row>
    );
  }

  const dialog = open && <open.Dialog view={view} item={open.item} lot={open.lot} onClose={() => setOpen(null)} />;
  return { buttonsOf, dialog };
}
