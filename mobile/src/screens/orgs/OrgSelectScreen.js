import { useIsFocused } from "@react-navigation/native";
import { openOrganization } from "../../actions/organizations";
import { LeaveButton } from "../../components/Accounts/LeaveButton";
import { Banner, Card, ErrorNotice, ListRow, Page, Pill, Stack, Text, Tile, TileGrid } from "../../components/Common";
import { StrandedChanges } from "../../components/Sync/StrandedChanges";
import { useAction } from "../../hooks/useAction";
import { t } from "../../i18n";
import { isActive, useSession } from "../../stores/session";
import { Departures } from "./Departures";
import { useJoinRequests } from "./useJoinRequests";

export function OrgSelectScreen({ navigation }) {
  const active = useSession((session) => session.memberships).filter(isActive);
  const currentOrgId = useSession((session) => session.orgId);
  const pending = useJoinRequests(useIsFocused());
  const open = useAction((orgId) => (orgId === currentOrgId ? navigation.popToTop() : openOrganization(orgId)));
  return (
    <Page title={t("orgs.title")}>
      <Banner title={t("orgs.heading")} subtitle={t(active.length ? "orgs.choose" : "orgs.none")} />
      <ErrorNotice error={open.error} onRetry={open.retry} />
      <Departures />
      <StrandedChanges />
      {pending.map((request) => (
        <Card key={request.orgId} title={request.orgName}>
          <Pill tone="caution" icon="clock" label={t("orgs.waiting")} />
          <Text tone="quiet">{t("orgs.waitingMessage")}</Text>
          <LeaveButton compact membership={request} />
        </Card>
      ))}
      {active.length > 0 && (
        <Stack gap="sm">
          {active.map(({ orgId, orgName, unitCode, role }) => (
            <ListRow
              key={orgId}
              icon="shield"
              title={orgName}
              subtitle={`${unitCode} · ${t(`common.roles.${role}`)}`}
              onPress={() => open.run(orgId)}
            >
              {orgId === currentOrgId && <Pill tone="good" icon="check" label={t("orgs.current")} />}
            </ListRow>
          ))}
        </Stack>
      )}
      <TileGrid>
        <Tile icon="log-in" label={t("orgs.join.title")} onPress={() => navigation.navigate("JoinOrganization")} />
        <Tile icon="plus" label={t("orgs.create.title")} onPress={() => navigation.navigate("CreateOrganization")} />
      </TileGrid>
    </Page>
  );
}
