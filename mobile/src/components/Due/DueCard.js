import { sortedBy } from "@benchstock/domain/order.js";
import { t } from "../../i18n";
import { isDated } from "../../queries/due";
import { reasonOfDue } from "../../utils/due";
import { joinFacts } from "../../utils/quantities";
import { Card, ListRow } from "../Common";
import { ShortList } from "../Inventory/ShortList";
import { DuePill } from "./DuePill";
import { NextDateButton } from "./NextDateButton";

/** The due dates of an item and of its serials, soonest first, if it has any. */
export function DueCard({ view, item }) {
  const dated = sortedBy([item, ...view.serialsOf(item.id)].filter(isDated), "dueOn");
  if (!dated.length || item.deletedAt) return null;
  return (
    <Card title={t("due.title")}>
      <ShortList rows={dated} searchLabel={t("due.findSerial")} textOf={({ serialNumber = "" }) => serialNumber}>
        {(row) => {
          const serial = row === item ? undefined : row;
          const title = joinFacts(serial && t("inventory.serialNumbered", serial), reasonOfDue(row));
          return (
            <ListRow
              key={row.id}
              variant="bare"
              title={title || t("inventory.fields.dueOn")}
              action={<NextDateButton actor={view.actor} item={item} serial={serial} />}
            >
              <DuePill always dueOn={row.dueOn} />
            </ListRow>
          );
        }}
      </ShortList>
    </Card>
  );
}
