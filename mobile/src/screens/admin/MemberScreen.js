import { useTranslation } from "react-i18next";
import { loadRoster } from "../../actions/admin";
import { EmptyState, Page } from "../../components/Common";
import { MemberForm } from "./MemberForm";
import { ServerStatus } from "./ServerStatus";
import { useServerData } from "./useServerData";

export function MemberScreen({ route }) {
  const { t } = useTranslation();
  const load = useServerData(loadRoster);
  const member = load.data?.members.find(({ id }) => id === route.params.memberId);
  if (member) {
    return (
      <MemberForm member={member} sections={load.data.sections}>
        <ServerStatus load={load} />
      </MemberForm>
    );
  }
  return (
    <Page title={t("admin.member.title")}>
      <ServerStatus load={load} />
      {load.loaded && <EmptyState icon="user-x" message={t("admin.member.gone")} />}
    </Page>
  );
}
