import { Notice } from "../../components/Common";
import { t } from "../../i18n";
import { ignoreFailure } from "../../platform/ignoreFailure";
import { forgetDeparture, useSession } from "../../stores/session";

/** Tells the user of each membership or request that someone else has ended, until they have read it. */
export function Departures() {
  return useSession((session) => session.departures).map(({ orgId, orgName, status }) => (
    <Notice
      key={orgId}
      tone="caution"
      message={t(status === "pending" ? "orgs.declined" : "orgs.removed", { orgName })}
      action={{ label: t("orgs.understood"), onPress: () => ignoreFailure(forgetDeparture(orgId)) }}
    />
  ));
}
