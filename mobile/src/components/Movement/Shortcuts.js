import { t } from "../../i18n";
import { joinFacts } from "../../utils/quantities";
import { formatWithPieces } from "../../utils/units";
import { ListRow } from "../Common";

/** Fills the form as the item's last issue was. */
export function RepeatLastIssue({ item, last, onFill }) {
  const { quantity, toFrom, jobRef, serialId } = last;
  return (
    <ListRow
      variant="tinted"
      icon="repeat"
      chevron={false}
      title={t("inventory.movement.repeat")}
      subtitle={joinFacts(!serialId && formatWithPieces(quantity, item), toFrom, jobRef)}
      onPress={() => onFill({ quantity, toFrom, jobRef })}
    />
  );
}
