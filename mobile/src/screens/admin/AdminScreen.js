import { loadOrganization, loadRoster } from "../../actions/admin";
import { WaitingPill } from "../../components/Cards/WaitingPill";
import { CatalogSyncCard } from "../../components/Catalog/CatalogSyncCard";
import { Banner, Card, ListRow, Page, SmallButton, Tile, TileGrid } from "../../components/Common";
import { RollbackNotice } from "../../components/Sync/RollbackNotice";
import { t } from "../../i18n";
import { isActive, useMembership } from "../../stores/session";
import { BackupCard } from "./BackupCard";
import { JoinCode } from "./JoinCode";
import { MemberRow } from "./MemberRow";
import { RenameOrganization } from "./RenameOrganization";
import { ServerStatus } from "./ServerStatus";
import { useServerData } from "./useServerData";

const REQUESTS_SHOWN = 5;

async function loadAdministration() {
  const [roster, organization] = await Promise.all([loadRoster(), loadOrganization()]);
  return { ...roster, organization };
}

export function AdminScreen({ navigation: { navigate } }) {
  const membership = useMembership();
  const load = useServerData(loadAdministration);
  const { members, sections, organization } = load.data ?? {};
  const orgName = organization?.name ?? membership.orgName;
  const requests = members?.filter((member) => !isActive(member)) ?? [];
  return (
    <Page title={t("admin.title")}>
      <Banner slim title={orgName} subtitle={organization?.unitCode ?? membership.unitCode} />
      <ServerStatus load={load} />
      <RollbackNotice />
      {requests.length > 0 && (
        <Card title={t("admin.requests")} aside={<WaitingPill count={requests.length} />}>
          {requests.slice(0, REQUESTS_SHOWN).map((member) => (
            <MemberRow key={member.id} variant="bare" member={member} sections={sections} />
          ))}
          {requests.length > REQUESTS_SHOWN && (
            <SmallButton label={t("admin.allRequests")} onPress={() => navigate("Members")} />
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
      <ListRow
        icon="tablet"
        title={t("shared.devices.title")}
        subtitle={t("shared.devices.subtitle")}
        onPress={() => navigate("Devices")}
      />
      {organization && <RenameOrganization organization={organization} reload={load.reload} />}
      {!!organization?.joinCode && <JoinCode orgName={orgName} joinCode={organization.joinCode} reload={load.reload} />}
      <BackupCard />
      <CatalogSyncCard />
    </Page>
  );
}
