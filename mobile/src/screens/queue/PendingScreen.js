import { leadsDevice } from "@benchstock/domain/sharedDevices.js";
import { useMemo } from "react";
import { withdrawChange } from "../../actions/queue";
import {
  Banner,
  Button,
  Caption,
  EmptyState,
  ErrorNotice,
  ListPage,
  ListRow,
  Pill,
  Row,
  SmallButton,
  Stack,
  Text,
} from "../../components/Common";
import { HandoverRow } from "../../components/Handovers/HandoverRow";
import { WaitingPhotos } from "../../components/Photos/WaitingPhotos";
import { FreeSpaceButton } from "../../components/Sync/FreeSpaceButton";
import { usePendingCount, useReviewCount } from "../../components/Sync/useSyncCounts";
import { useAction } from "../../hooks/useAction";
import { useIsOffline, useSnapshot, useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { groupHandovers } from "../../queries/handovers";
import { currentEngine, syncNow } from "../../stores/engines";
import { describeChange } from "../../utils/changes";
import { formatAge, formatDateTime } from "../../utils/dates";
import { isOutOfRoom } from "../../utils/errors";
import { describeHandover, describeLineOfList } from "../../utils/handovers";
import { joinFacts } from "../../utils/quantities";
import { ExportButton } from "./ExportButton";
import { LeftWork } from "./LeftWork";

const isOwn = ({ actor }, { author = actor }) => author.userId === actor.userId;

function PendingRow({ view, entry, onWithdraw }) {
  const { change, subjects, setAside, expectedRefusal, author, isLeft } = entry;
  const [item] = subjects;
  return (
    <ListRow
      icon={setAside ? "alert-triangle" : "clock"}
      title={item.nomenclature ?? t("queue.unknownItem")}
      subtitle={describeChange(change, item, (id) => view.section(id)?.name)}
    >
      <Stack gap="xs" style={{ alignItems: "flex-start" }}>
        <Caption>{joinFacts(author?.displayName, formatDateTime(change.occurredAt))}</Caption>
        {view.complete && expectedRefusal && (
          <Caption tone="caution">{t("queue.headedForReview", { reason: expectedRefusal.message })}</Caption>
        )}
        {setAside && <Pill tone="bad" label={t("queue.setAside")} />}
        {isLeft && <Pill tone="caution" label={t("shared.left.pill")} />}
        {setAside && !isLeft && (isOwn(view, entry) || leadsDevice(view.actor)) && (
          <SmallButton label={t("queue.withdraw")} onPress={() => onWithdraw(change.clientId)} />
        )}
      </Stack>
    </ListRow>
  );
}

/** A line in trouble stands alone, where its reason and its remedy show. */
const handoverIdOf = ({ change, setAside, expectedRefusal, isLeft }) =>
  setAside || isLeft || expectedRefusal ? null : change.handoverId;

const PendingHandover = ({ handoverId, lines }) => (
  <HandoverRow
    handoverId={handoverId}
    {...describeHandover(lines.map(({ change, author }) => ({ ...change, userName: author?.displayName })))}
    texts={lines.map(({ change, subjects }) => describeLineOfList(change, subjects[0]))}
  />
);

export function PendingScreen({ navigation }) {
  const view = useView();
  const rows = useMemo(() => groupHandovers(view.pending, handoverIdOf), [view]);
  const count = usePendingCount();
  const reviewCount = useReviewCount();
  const isOffline = useIsOffline();
  const error = useSnapshot((snapshot) => snapshot.error);
  const withdraw = useAction(withdrawChange);
  const exportable = view.pending.filter((entry) => isOwn(view, entry) || leadsDevice(view.actor));
  const syncedAt = currentEngine().syncedAt();
  return (
    <ListPage
      title={t("queue.pendingTitle")}
      data={rows}
      keyExtractor={(row) => row.handoverId ?? row.change.clientId}
      renderItem={({ item: row }) =>
        row.lines ? <PendingHandover {...row} /> : <PendingRow view={view} entry={row} onWithdraw={withdraw.run} />
      }
      empty={
        !count && (
          <EmptyState
            icon="check-circle"
            tone="good"
            title={t("queue.allSent.title")}
            message={t("queue.allSent.message")}
          />
        )
      }
    >
      <Banner
        slim
        title={t("queue.pendingCount", { count })}
        subtitle={syncedAt ? t("queue.lastSynced", { age: formatAge(syncedAt) }) : t("queue.neverSynced")}
      />
      {count > 0 && isOffline && <Text tone="quiet">{t("queue.safeOffline")}</Text>}
      <ErrorNotice error={withdraw.error ?? (isOffline ? null : error)} />
      <Row wrap gap="sm">
        <Button compact icon="refresh-cw" label={t("queue.syncNow")} onPress={syncNow} />
        {exportable.length > 0 && <ExportButton entries={exportable} />}
        {isOutOfRoom(error) && <FreeSpaceButton compact />}
        {reviewCount > 0 && (
          <SmallButton
            icon="alert-circle"
            label={t("queue.reviewsTitle")}
            onPress={() => navigation.navigate("Reviews")}
          />
        )}
      </Row>
      <LeftWork view={view} />
      <WaitingPhotos />
    </ListPage>
  );
}
