import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, ErrorNotice, Fill, Icon, Row, Stack, Text } from "../../../components/Common";
import { useAction } from "../../../hooks/useAction";
import { switchOrganization, useSession } from "../../../stores/session";
import { formatAge } from "../../../utils/dates";
import { joinFacts } from "../../../utils/quantities";

/** An organization's name, the user's role in it, a button that opens it, and the age of what the device holds. */
export function OrganizationHeading({ membership: { orgId, orgName, unitCode, role }, asOf, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrent = useSession((session) => session.orgId === orgId);
  const open = useAction(() => (isCurrent ? navigation.popToTop() : switchOrganization(orgId)));
  return (
    <Stack gap="xs" style={style}>
      <Row>
        <Fill>
          <Text variant="heading">{orgName}</Text>
          <Text variant="small" tone="quiet">
            {joinFacts(unitCode, t(`common.roles.${role}`), isCurrent && t("orgs.current"))}
          </Text>
        </Fill>
        <Button
          compact
          variant="secondary"
          label={t("dashboard.overview.open")}
          aria-label={t("dashboard.overview.openNamed", { orgName })}
          onPress={open.run}
        />
      </Row>
      {!!asOf && (
        <Row gap="xs">
          <Icon name="clock" size={14} tone="quiet" />
          <Text variant="small" tone="quiet">
            {t("dashboard.overview.asOf", { age: formatAge(asOf) })}
          </Text>
        </Row>
      )}
      <ErrorNotice error={open.error} onRetry={open.retry} />
    </Stack>
  );
}
