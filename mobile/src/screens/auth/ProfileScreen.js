import { useTranslation } from "react-i18next";
import { SignOutButton } from "../../components/Accounts/SignOutButton";
import { Button, Card, Fact, Fill, Initial, Page, Row, Text, ThemeSwitch } from "../../components/Common";
import { nameOf, useMembership, useSession } from "../../stores/session";

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useSession((session) => session.user);
  const server = useSession((session) => session.server);
  const membership = useMembership();
  if (!user) return null;
  return (
    <Page title={t("common.profile")}>
      <Card>
        <Row>
          <Initial name={nameOf(user)} size={64} />
          <Fill>
            <Text variant="title">{nameOf(user)}</Text>
            <Text tone="quiet">{user.email}</Text>
          </Fill>
        </Row>
        <Fact label={t("auth.server.label")}>{server}</Fact>
      </Card>
      <Card title={t("auth.profile.organization")}>
        {membership ? (
          <>
            <Fact label={membership.unitCode}>{membership.orgName}</Fact>
            <Fact label={t("auth.profile.role")}>{t(`common.roles.${membership.role}`)}</Fact>
          </>
        ) : (
          <Text tone="quiet">{t("auth.profile.noOrganization")}</Text>
        )}
        <Button
          variant="secondary"
          icon="repeat"
          label={t(membership ? "auth.profile.switch" : "auth.profile.choose")}
          onPress={() => navigation.navigate("OrgSelect", undefined, { pop: true })}
        />
      </Card>
      <Card title={t("common.theme.label")}>
        <ThemeSwitch hideLabel />
      </Card>
      <SignOutButton />
    </Page>
  );
}
