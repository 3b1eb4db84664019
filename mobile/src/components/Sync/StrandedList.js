import { useState } from "react";
import { t } from "../../i18n";
import { describeChange } from "../../utils/changes";
import { formatDateTime } from "../../utils/dates";
import { Caption, Dialog, ListRow, Pill, SmallButton, Text } from "../Common";

// The export has them all.
const MOST_SHOWN = 100;

/** Lets the author read changes that cannot be sent. */
export function StrandedList({ entries }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SmallButton icon="list" label={t("unsent.show")} onPress={() => setIsOpen(true)} />
      <Dialog visible={isOpen} title={t("unsent.title")} onClose={() => setIsOpen(false)}>
        {entries.slice(0, MOST_SHOWN).map(({ change, subjects: [item], refusedAs }) => (
          <ListRow
            key={change.clientId}
            variant="bare"
            title={item.nomenclature ?? t("queue.unknownItem")}
            subtitle={describeChange(change, item)}
          >
            <Caption>{formatDateTime(change.occurredAt)}</Caption>
            {refusedAs === "exported" && <Pill tone="quiet" label={t("unsent.exported")} />}
          </ListRow>
        ))}
        {entries.length > MOST_SHOWN && (
          <Text tone="quiet">{t("unsent.more", { count: entries.length - MOST_SHOWN })}</Text>
        )}
      </Dialog>
    </>
  );
}
