import { descriptionOf, requestsForShortage } from "@benchstock/domain/kits/requests.js";
import { can } from "@benchstock/domain/permissions.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { useState } from "react";
import { exportShortages } from "../../actions/kits";
import { Card, ErrorNotice, ListPage, ListRow, Pill, Row } from "../../components/Common";
import { FillDialog } from "../../components/Kits/FillDialog";
import { ShortPill } from "../../components/Kits/KitPill";
import { FillButton } from "../../components/Kits/ShortageRow";
import { RequestButton } from "../../components/Requests/RequestButton";
import { useAction } from "../../hooks/useAction";
import { t } from "../../i18n";
import { listShortages } from "../../queries/kits";
import { nameOfKit } from "../../utils/kits";
import { joinFacts } from "../../utils/quantities";

function ShortageToOrder({ view, shortage, onFill }) {
  const { item, serial, component } = shortage;
  const isRequested = requestsForShortage(view.state, shortage).length > 0;
  const wanted = { description: descriptionOf(shortage), quantity: component.short, sectionId: item.sectionId };
  return (
    <Card style={{ gap: 6 }}>
      <ListRow
        variant="bare"
        title={component.nomenclature}
        subtitle={joinFacts(formatStockNumber(component), nameOfKit(item, serial))}
        trailing={<ShortPill count={component.short} />}
      />
      <Row wrap gap="sm">
        <FillButton {...{ view, shortage, onFill }} />
        {isRequested && <Pill icon="shopping-cart" label={t("kits.requested")} />}
        {!isRequested && can(view.actor, "request", item.sectionId) && <RequestButton compact wanted={wanted} />}
      </Row>
    </Card>
  );
}

/** The list in Reorder of all that kits lack. */
export function KitShortages({ view, sectionIds, page, header }) {
  const [filling, setFilling] = useState(null);
  const rows = listShortages(view, sectionIds);
  const exporting = useAction(() => exportShortages(view, rows));
  const actions = [rows.length > 0 && { icon: "download", label: t("inspection.export.csv"), onPress: exporting.run }];
  const renderItem = ({ item: shortage }) => <ShortageToOrder {...{ view, shortage }} onFill={setFilling} />;
  return (
    <ListPage {...page} data={rows} {...{ renderItem, actions }}>
      {header(t("counts.shortages", { count: rows.length }))}
      <ErrorNotice error={exporting.error} onRetry={exporting.retry} />
      {filling && <FillDialog view={view} shortage={filling} onClose={() => setFilling(null)} />}
    </ListPage>
  );
}
