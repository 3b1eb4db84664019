import { comparable } from "@benchstock/domain/text.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { loadRoster } from "../../actions/admin";
import { EmptyState, ListPage, SearchField } from "../../components/Common";
import { isActive } from "../../stores/session";
import { MemberRow } from "./MemberRow";
import { ServerStatus } from "./ServerStatus";
import { useServerData } from "./useServerData";

const requestsFirst = (a, b) => isActive(a) - isActive(b) || a.displayName.localeCompare(b.displayName);

export function MembersScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const load = useServerData(loadRoster);
  const { members = [], sections } = load.data ?? {};
  const matches = ({ displayName, email }) => comparable(`${displayName} ${email}`).includes(comparable(query));
  return (
    <ListPage
      title={t("admin.members.title")}
      data={members.filter(matches).sort(requestsFirst)}
      renderItem={({ item }) => <MemberRow member={item} sections={sections} />}
      empty={load.loaded ? <EmptyState icon="search" message={t("admin.members.noMatch")} /> : null}
    >
      <SearchField label={t("admin.members.search")} value={query} onChange={setQuery} />
      <ServerStatus load={load} />
    </ListPage>
  );
}
