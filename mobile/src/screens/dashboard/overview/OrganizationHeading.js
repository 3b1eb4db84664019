import { Caption, Fill, Icon, Row, SmallButton, Stack, Text } from "../../../components/Common";
import { t } from "../../../i18n";
import { useSession } from "../../../stores/session";
import { space } from "../../../styles/tokens";
import { formatAge } from "../../../utils/dates";
import { joinFacts } from "../../../utils/quantities";

/** An organization's name, the user's role in it, a button that opens it, and the age of what the device holds. */
export function OrganizationHeading({ membership: { orgId, orgName, unitCode, role }, asOf, onOpen }) {
  const isCurrent = useSession((session) => session.orgId === orgId);
  return (
    <Stack gap="xs" style={{ paddingTop: space.sm }}>
      <Row>
        <Fill>
          <Text variant="heading">{orgName}</Text>
          <Caption>{joinFacts(unitCode, t(`common.roles.${role}`), isCurrent && t("orgs.current"))}</Caption>
        </Fill>
        <SmallButton
          label={t("dashboard.overview.open")}
          aria-label={t("dashboard.overview.openNamed", { orgName })}
          onPress={() => onOpen(orgId, "Dashboard")}
        />
      </Row>
      {!!asOf && (
        <Row gap="xs">
          <Icon name="clock" size={14} tone="quiet" />
          <Caption>{t("dashboard.overview.asOf", { age: formatAge(asOf) })}</Caption>
        </Row>
      )}
    </Stack>
  );
}
