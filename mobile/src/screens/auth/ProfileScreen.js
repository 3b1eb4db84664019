import { leadsDevice } from "@benchstock/domain/sharedDevices.js";
import { LeaveButton } from "../../components/Accounts/LeaveButton";
import { SignOutButton } from "../../components/Accounts/SignOutButton";
import { Card, Fact, Page, SmallButton, Text, ThemeSwitch } from "../../components/Common";
import { FreeSpaceButton } from "../../components/Sync/FreeSpaceButton";
import { t } from "../../i18n";
import { useMembership, useSession } from "../../stores/session";
import { ClerkProfile } from "../shared/ClerkProfile";
import { AccountCard } from "./AccountCard";
import { NewAddress } from "./NewAddress";

export function ProfileScreen({ navigation }) {
  const user = useSession((session) => session.user);
  const server = useSession((session) => session.server);
  const membership = useMembership();
  const isShared = useSession((session) => !!session.shared);
  if (!user) return null;
  if (isShared) return <ClerkProfile />;
  return (
    <Page title={t("common.profile")}>
      <AccountCard user={user} />
      <Card title={t("auth.profile.organization")}>
        {membership ? (
          <Fact label={`${membership.unitCode} · ${t(`common.roles.${membership.role}`)}`}>{membership.orgName}</Fact>
        ) : (
          <Text tone="quiet">{t("auth.profile.noOrganization")}</Text>
        )}
        <SmallButton
          icon="repeat"
          label={t(membership ? "auth.profile.switch" : "auth.profile.choose")}
          onPress={() => navigation.navigate("OrgSelect", undefined, { pop: true })}
        />
        {membership && <LeaveButton compact membership={membership} />}
      </Card>
      <Card title={t("common.theme.label")}>
        <ThemeSwitch hideLabel />
      </Card>
      <Card title={t("unsent.device")}>
        {leadsDevice(membership) && (
          <SmallButton
            icon="users"
            label={t("shared.share.title")}
            onPress={() => navigation.navigate("ShareDevice")}
          />
        )}
        <FreeSpaceButton compact />
        <Fact label={t("auth.server.label")}>{server}</Fact>
        <NewAddress />
      </Card>
      <SignOutButton />
    </Page>
  );
}
