import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { openOrganization } from "../../actions/organizations";
import {
  Banner,
  Card,
  ErrorNotice,
  ListRow,
  Notice,
  Page,
  Pill,
  Stack,
  Text,
  Tile,
  TileGrid,
} from "../../components/Common";
import { StrandedChanges } from "../../components/Sync/StrandedChanges";
import { useAction } from "../../hooks/useAction";
import { isActive, useSession } from "../../stores/session";
import { useJoinRequests } from "./useJoinRequests";

export function OrgSelectScreen({ navigation }) {
  const { t } = useTranslation();
  const active = useSession((session) => session.memberships).filter(isActive);
  const currentOrgId = useSession((session) => session.orgId);
  const { pending, declined } = useJoinRequests(useIsFocused());
  const open = useAction((orgId) => (orgId === currentOrgId ? navigation.popToTop() : openOrganization(orgId)));
  return (
    <Page title={t("orgs.title")}>
      <Banner title={t("orgs.heading")} subtitle={t(active.length ? "orgs.choose" : "orgs.none")} />
      <ErrorNotice error={open.error} onRetry={open.retry} />
      <StrandedChanges />
      {declined.map(({ orgId, orgName }) => (
        <Notice key={orgId} tone="caution" message={t("orgs.declined", { orgName })} />
      ))}
      {pending.map(({ orgId, orgName }) => (
        <Card key={orgId} title={orgName} aside={<Pill tone="caution" icon="clock" label={t("orgs.pending")} />}>
          <Text variant="label">{t("orgs.waiting")}</Text>
          <Text tone="quiet">{t("orgs.waitingMessage")}</Text>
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
              trailing={orgId === currentOrgId && <Pill tone="good" icon="check" label={t("orgs.current")} />}
              onPress={() => open.run(orgId)}
            />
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
