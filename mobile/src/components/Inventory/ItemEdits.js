import { useCallback, useState } from "react";
import { loadEditsOfItem } from "../../actions/history";
import { useOlderRows } from "../../hooks/useOlderRows";
import { t } from "../../i18n";
import { editsOfItem } from "../../queries/edits";
import { describeValue } from "../../utils/changes";
import { formatDateTime } from "../../utils/dates";
import { joinFacts } from "../../utils/quantities";
import { Caption, Card, Row, SmallButton, Stack, Text } from "../Common";
import { KitEvents } from "../Kits/KitEvents";
import { PendingPill } from "./ItemPills";

const FIRST_SHOWN = 3;
const MOST = 300;

function FieldEdit({ view, name, from, to }) {
  if (name === "kit") return <KitEvents {...to} />;
  if (name === "deletedAt") return <Text variant="label">{t("loans.edits.deleted")}</Text>;
  const said = (value) => describeValue(name, value, (id) => view.section(id)?.name) ?? t("loans.edits.empty");
  return (
    <>
      <Text variant="label">{`${t(`inventory.fields.${name}`)}: ${said(to)}`}</Text>
      <Text selectable>{t("loans.edits.was", { value: said(from) })}</Text>
    </>
  );
}

/** Each edit of an item or its serials, with what it overwrote. Nothing for an item that was never edited. */
export function ItemEdits({ view, item }) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  const fromServer = useOlderRows(useCallback(() => loadEditsOfItem(item.id, shown + 1), [item.id, shown]));
  const edits = editsOfItem(view, item.id, fromServer.data);
  if (!edits.length) return null;
  return (
    <Card title={t("loans.edits.title")}>
      {edits.slice(0, shown).map((edit) => (
        <Stack key={edit.id} gap="xs">
          <Row wrap gap="sm">
            <Caption>
              {joinFacts(
                formatDateTime(edit.occurredAt),
                edit.userName,
                edit.serialNumber && t("inventory.serialNumbered", edit),
              )}
            </Caption>
            <PendingPill row={edit} />
          </Row>
          {Object.entries(edit.fields).map(([name, values]) => (
            <FieldEdit key={name} view={view} name={name} {...values} />
          ))}
        </Stack>
      ))}
      {edits.length > shown && shown < MOST && (
        <SmallButton label={t("ledger.more")} onPress={() => setShown(shown * 10)} />
      )}
    </Card>
  );
}
