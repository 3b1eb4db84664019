import { useState } from "react";
import { useTranslation } from "react-i18next";
import { loadJoinCode, loadRoster, regenerateJoinCode } from "../../actions/admin";
import { JoinCodeCard } from "../../components/Cards/JoinCodeCard";
import { WaitingPill } from "../../components/Cards/WaitingPill";
import { CatalogSyncCard } from "../../components/Catalog/CatalogSyncCard";
import { Banner, Button, Card, ConfirmDialog, ListRow, Page, Tile, TileGrid } from "../../components/Common";
import { isActive, useMembership } from "../../stores/session";
import { MemberRow } from "./MemberRow";
import { ServerStatus } from "./ServerStatus";
import { useServerData } from "./useServerData";

const REQUESTS_SHOWN = 5;

async function loadAdministration() {
  const [roster, joinCode] = await Promise.all([loadRoster(), loadJoinCode()]);
  return { ...roster, joinCode };
}

function JoinCode({ orgName, joinCode, onRegenerated }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  async function regenerate() {
    onRegenerated(await regenerateJoinCode());
    setAsking(false);
  }
  return (
    <JoinCodeCard orgName={orgName} joinCode={joinCode}>
      <Button
        variant="plain"
        icon="refresh-cw"
        label={t("admin.joinCode.regenerate")}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title={t("admin.joinCode.question")}
        message={t("admin.joinCode.consequence")}
        confirmLabel={t("admin.joinCode.confirm")}
        onConfirm={regenerate}
        onCancel={() => setAsking(false)}
      />
    </JoinCodeCard>
  );
}

export function AdminScreen({ navigation: { navigate } }) {
  const { t } = useTranslation();
  const { orgName } = useMembership();
  const load = useServerData(loadAdministration);
  // A new code shows at once, and until a load that began after it has succeeded.
  const [regenerated, setRegenerated] = useState(null);
  if (regenerated && !load.loading && !load.error) setRegenerated(null);
  function showRegenerated(answer) {
    setRegenerated(answer);
    load.retry();
  }
  const { members, sections, joinCode } = { ...load.data, ...regenerated };
  const requests = members?.filter((member) => !isActive(member)) ?? [];
  return (
    <Page title={t("admin.title")}>
      <Banner slim title={orgName} subtitle={t("admin.subtitle")} />
      <ServerStatus load={load} />
      {requests.length > 0 && (
        <Card title={t("admin.requests")} aside={<WaitingPill count={requests.length} />}>
          {requests.slice(0, REQUESTS_SHOWN).map((member) => (
            <MemberRow key={member.id} variant="bare" member={member} sections={sections} />
          ))}
          {requests.length > REQUESTS_SHOWN && (
            <Button compact variant="secondary" label={t("admin.allRequests")} onPress={() => navigate("Members")} />
          )}
        </Card>
      )}
      <TileGrid>
        <Tile
          icon="users"
          label={t("admin.members.title")}
          value={members?.filter(isActive).length}
          onPress={() => navigate("Members")}
        />
        <Tile
          icon="layers"
          label={t("admin.sections.title")}
          value={sections?.length}
          onPress={() => navigate("Sections")}
        />
      </TileGrid>
      <ListRow
        icon="clock"
        title={t("admin.history.title")}
        subtitle={t("admin.history.subtitle")}
        onPress={() => navigate("MemberHistory")}
      />
      {!!joinCode && <JoinCode orgName={orgName} joinCode={joinCode} onRegenerated={showRegenerated} />}
      <CatalogSyncCard />
    </Page>
  );
}
