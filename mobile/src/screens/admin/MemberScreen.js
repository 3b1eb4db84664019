import { useState } from "react";
import { loadRoster } from "../../actions/admin";
import { EmptyState, Notice, Page } from "../../components/Common";
import { t } from "../../i18n";
import { MemberForm } from "./MemberForm";
import { ServerStatus } from "./ServerStatus";
import { useServerData } from "./useServerData";

/** A change to the member starts the form again, so that it never shows or saves rights that are out of date. */
function FollowingForm({ member, load }) {
  const [firstVersion] = useState(member.version);
  return (
    <MemberForm key={member.version} member={member} sections={load.data.sections} reload={load.reload}>
      <ServerStatus load={load} />
      {member.version !== firstVersion && <Notice tone="caution" message={t("admin.member.changedMeanwhile")} />}
    </MemberForm>
  );
}

export function MemberScreen({ route }) {
  const load = useServerData(loadRoster);
  const member = load.data?.members.find(({ id }) => id === route.params.memberId);
  if (member) return <FollowingForm key={member.id} member={member} load={load} />;
  return (
    <Page title={t("admin.member.title")}>
      <ServerStatus load={load} />
      {load.loaded && <EmptyState icon="user-x" message={t("admin.member.gone")} />}
    </Page>
  );
}
