import { postingsOf } from "@benchstock/domain/changes/alreadyCounted.js";
import { can } from "@benchstock/domain/permissions.js";
import { useState } from "react";
import { Caption, Card, EmptyState, ListPage, ListRow, Pill, Row, SmallButton, Text } from "../../components/Common";
import { PendingPill } from "../../components/Inventory/ItemPills";
import { NotDownloaded } from "../../components/Inventory/NotHere";
import { FillDialog } from "../../components/Kits/FillDialog";
import { ShortageCard } from "../../components/Kits/ShortageCard";
import { TransactionThumbnail } from "../../components/Photos/TransactionThumbnail";
import { ALL, useSectionChoice } from "../../hooks/useSectionChoice";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { listToExplain } from "../../queries/toExplain";
import { TRANSACTION_ICONS } from "../../styles/icons";
import { formatDateTime } from "../../utils/dates";
import { amountOf } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";
import { SectionBanner } from "../inventory/SectionBanner";
import { SettleDialog } from "./SettleDialog";
import { TurnedUpCard } from "./TurnedUpCard";

const typeOfRow = ({ kind, componentId }) => (componentId ? "shortage" : kind);

const RESULTS = { lost: ["restocked", "written_off"], broken: ["restocked", "sent_out", "written_off"] };

/** Only whoever had it on loan answers for it. */
function whereFrom({ holder, personId }) {
  if (!holder) return t("loans.incidents.onShelf");
  return t(personId ? "loans.incidents.with" : "parts.turnedInBy", { holder });
}

function likelyCauseOf({ id, cause, item, serial }) {
  if (cause !== "lost") return null;
  if (!serial && item.quantityUnrecorded > 0) return "mayBeBack";
  const isOfCount = serial
    ? serial.missedAt
    : postingsOf(item).some(({ incidentId, now }) => incidentId === id && now < 0);
  return isOfCount && "mayBeIssued";
}

function IncidentCard({ view, incident, onOpen, onSettle }) {
  const { item, cause, holder, personId, jobRef, equipment, note, since, userName } = incident;
  const kind = cause === "broken" && holder && !personId ? "unserviceable" : cause;
  const likely = likelyCauseOf(incident);
  const settleButton = (result) => (
    <SmallButton
      key={result}

      grows
      label={t(`loans.settle.${result}.action`)}
      fullLabel={joinFacts(t(`loans.settle.${result}.action`), item.nomenclature, amountOf(incident))}
      onPress={() => onSettle({ incident, result })}
    />
  );
  return (
    <Card>
      <ListRow
        variant="bare"
        title={item.nomenclature}
        subtitle={joinFacts(amountOf(incident), whereFrom(incident), jobRef, equipment)}
        onPress={onOpen}
        chevron
        action={<TransactionThumbnail transaction={incident} />}
      />
      <Row wrap gap="sm">
        <Pill tone="bad" icon={TRANSACTION_ICONS[cause]} label={t(`inventory.types.${kind}`)} />
        <PendingPill row={incident} />
        <Caption>{joinFacts(formatDateTime(since), userName)}</Caption>
      </Row>
      {!!note && <Text>{note}</Text>}
      {!!likely && <Text tone="quiet">{t(`loans.incidents.${likely}`)}</Text>}
      {can(view.actor, "adjust", item.sectionId) && (
        <Row wrap gap="sm">
          {RESULTS[cause].map(settleButton)}
        </Row>
      )}
    </Card>
  );
}

/** What is lost or broken, came back unrecorded or was counted over, and is not yet settled. Params: `section`. */
export function IncidentsScreen({ navigation, route }) {
  const view = useView();
  const choice = useSectionChoice(view, route.params?.section ?? ALL);
  const [settling, setSettling] = useState(null);
  const [filling, setFilling] = useState(null);
  const incidents = view.complete ? listToExplain(view, choice.sectionIds) : [];
  const title = t("loans.incidents.title");
  const open = ({ itemId, serialId }) => navigation.navigate("ItemDetail", { itemId, ...(serialId && { serialId }) });
  const nothing = (
    <EmptyState icon="check" title={t("loans.empty.incidents")} message={t("loans.emptyHint.incidents")} />
  );

  function renderItem({ item: row }) {
    if (row.componentId && row.serial)
      return <ShortageCard view={view} report={row} onFill={setFilling} onSettle={setSettling} />;
    if (row.cause) return <IncidentCard view={view} incident={row} onOpen={() => open(row)} onSettle={setSettling} />;
    return <TurnedUpCard view={view} row={row} onOpen={() => open(row)} />;
  }

  return (
    <>
      <ListPage
        title={title}
        data={incidents}
        getItemType={typeOfRow}
        renderItem={renderItem}
        empty={view.complete ? nothing : <NotDownloaded view={view} />}
      >
        <SectionBanner
          {...{ view, choice }}
          subtitle={incidents.length > 0 && t("loans.incidents.summary", { count: incidents.length })}
        />
      </ListPage>
      {filling && <FillDialog view={view} shortage={filling} onClose={() => setFilling(null)} />}
      {settling && <SettleDialog {...settling} onClose={() => setSettling(null)} />}
    </>
  );
}
