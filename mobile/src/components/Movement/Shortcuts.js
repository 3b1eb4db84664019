import { useTranslation } from "react-i18next";
import { formatDate } from "../../utils/dates";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { formatWithPieces } from "../../utils/units";
import { Field, ListRow, Stack } from "../Common";
import { ShortList } from "../Inventory/ShortList";

/** Fills the form as the item's last issue was. */
export function RepeatLastIssue({ item, last, onFill }) {
  const { t } = useTranslation();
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

/** Fills a turn-in from who holds the tool. */
export function Holders({ item, loans, onFill }) {
  const { t } = useTranslation();
  return (
    <Field label={t("inventory.movement.holders")}>
      <Stack gap="sm">
        <ShortList
          rows={loans}
          searchLabel={t("inventory.movement.searchHolders")}
          textOf={({ holder, jobRef }) => joinFacts(holder, jobRef)}
        >
          {({ holder, jobRef, quantity, since }) => (
            <ListRow
              key={joinFacts(holder, jobRef)}
              variant="tinted"
              icon="user"
              chevron={false}
              title={holder}
              subtitle={joinFacts(
                formatQuantity(quantity, item.unitOfIssue),
                jobRef,
                t("inventory.movement.since", { date: formatDate(since) }),
              )}
              onPress={() => onFill({ quantity, toFrom: holder, jobRef })}
            />
          )}
        </ShortList>
      </Stack>
    </Field>
  );
}
