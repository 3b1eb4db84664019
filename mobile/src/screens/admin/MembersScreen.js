import { sortedBy } from "@benchstock/domain/order.js";
import { rowsHolding } from "@benchstock/domain/searchRows.js";
import { useState } from "react";
import { loadRoster } from "../../actions/admin";
import { EmptyState, ListPage, SearchField } from "../../components/Common";
import { t } from "../../i18n";
import { isActive } from "../../stores/session";
import { MemberRow } from "./MemberRow";
import { ServerStatus } from "./ServerStatus";
import { useServerData } from "./useServerData";

const requestsFirst = (members) => sortedBy(members, "displayName").sort((a, b) => isActive(a) - isActive(b));

export function MembersScreen() {
  const [query, setQuery] = useState("");
  const load = useServerData(loadRoster);
  const { members = [], sections } = load.data ?? {};
  const found = rowsHolding(query, members, ({ displayName, email }) => [displayName, email]);
  return (
    <ListPage
      title={t("admin.members.title")}
      data={requestsFirst(found)}
      renderItem={({ item }) => <MemberRow member={item} sections={sections} />}
      empty={load.loaded ? <EmptyState icon="search" message={t("admin.members.noMatch")} /> : null}
    >
      <SearchField label={t("admin.members.search")} value={query} onChange={setQuery} />
      <ServerStatus load={load} />
    </ListPage>
  );
}
