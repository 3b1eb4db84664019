import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { t } from "../../i18n";
import { shortagesOfSerial } from "../../queries/kits";
import { formatDateTime } from "../../utils/dates";
import { nameOfKit } from "../../utils/kits";
import { joinFacts } from "../../utils/quantities";
import { Caption, Card, ListRow, Pill, Row, SmallButton, Text } from "../Common";
import { PendingPill } from "../Inventory/ItemPills";
import { FillButton } from "./ShortageRow";

/** A shortage's report, on the list of what is lost. It is filled, or `onSettle` writes it off. */
export function ShortageCard({ view, report, onFill, onSettle }) {
  const { navigate } = useNavigation();
  const { item, serial, componentId, componentName, quantity, holder, jobRef } = report;
  // The kit may have left the unit since, or the component its list.
  const shortage = shortagesOfSerial(view, serial).find(({ component }) => component.id === componentId);
  const writeOff = t("loans.settle.written_off.action");
  return (
    <Card>
      <ListRow
        variant="bare"
        title={t("kits.amount", { quantity, nomenclature: componentName })}
        subtitle={joinFacts(nameOfKit(item, serial), holder && t("loans.incidents.with", { holder }), jobRef)}
        onPress={() => navigate("Kit", { itemId: item.id, serialId: serial.id })}
      />
      <Row wrap gap="sm">
        <Pill tone="bad" icon="briefcase" label={t("kits.missingFromKit")} />
        <PendingPill row={report} />
        <Caption>{joinFacts(formatDateTime(report.since), report.userName)}</Caption>
      </Row>
      {!!report.note && <Text>{report.note}</Text>}
      <Row wrap gap="sm">
        {shortage && <FillButton {...{ view, onFill }} shortage={{ ...shortage, report }} grows />}
        {can(view.actor, "adjust", item.sectionId) && (
          <SmallButton
            grows
            label={writeOff}
            fullLabel={joinFacts(writeOff, componentName, serial.serialNumber)}
            onPress={() => onSettle({ incident: report, result: "written_off" })}
          />
        )}
      </Row>
    </Card>
  );
}
