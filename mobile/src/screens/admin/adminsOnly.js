import { can } from "@benchstock/domain/permissions.js";
import { createElement } from "react";
import { EmptyState, Page } from "../../components/Common";
import { t } from "../../i18n";
import { useMembership, useSession } from "../../stores/session";

/** The `getComponent` of a screen that a bookmark, or a demotion while it is open, could show to someone who is no admin. */
export function adminsOnly(getScreen) {
  function AdminsOnly(props) {
    const isShared = useSession((session) => !!session.shared);
    if (can(useMembership(), "administer")) return createElement(getScreen(), props);
    return (
      <Page title={t("admin.title")}>
        <EmptyState
          icon="lock"
          title={t("admin.notAdmin.title")}
          message={t(isShared ? "shared.noAdmin" : "admin.notAdmin.message")}
          action={{ label: t("admin.notAdmin.action"), onPress: () => props.navigation.popToTop() }}
        />
      </Page>
    );
  }
  return () => AdminsOnly;
}
