import { can } from "@benchstock/domain/permissions.js";
import { useTranslation } from "react-i18next";
import { EmptyState, Page } from "../../components/Common";
import { useMembership } from "../../stores/session";

/** Wraps a screen that a bookmark, or a demotion while it is open, could show to someone who is no admin. */
export const adminsOnly = (Screen) =>
  function AdminsOnly(props) {
    const { t } = useTranslation();
    if (can(useMembership(), "administer")) return <Screen {...props} />;
    return (
      <Page title={t("admin.title")}>
        <EmptyState
          icon="lock"
          title={t("admin.notAdmin.title")}
          message={t("admin.notAdmin.message")}
          action={{ label: t("admin.notAdmin.action"), onPress: () => props.navigation.popToTop() }}
        />
      </Page>
    );
  };
