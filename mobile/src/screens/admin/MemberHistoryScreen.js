import { useState } from "react";
import { loadMemberEvents } from "../../actions/admin";
import { Button, Caption, ErrorNotice, ListPage, ListRow, Stack } from "../../components/Common";
import { useAction } from "../../hooks/useAction";
import { t } from "../../i18n";
import { space } from "../../styles/tokens";
import { formatDateTime } from "../../utils/dates";
import { joinFacts } from "../../utils/quantities";
import { ServerStatus } from "./ServerStatus";
import { useServerData } from "./useServerData";

const ICONS = {
  founded: "flag",
  requested: "log-in",
  approved: "user-check",
  changed: "edit-2",
  rejected: "user-x",
  removed: "user-minus",
  withdrew: "user-x",
  left: "log-out",
  renamed: "user",
};
const GIVE_RIGHTS = ["approved", "changed"];

function EventRow({ event: { action, actorName, userName, role, sectionNames, createdAt } }) {
  return (
    <ListRow
      icon={ICONS[action]}
      title={t(`admin.history.actions.${action}`, { actorName, userName })}
      subtitle={GIVE_RIGHTS.includes(action) && joinFacts(t(`common.roles.${role}`), sectionNames.join(", "))}
    >
      <Caption>{formatDateTime(createdAt)}</Caption>
    </ListRow>
  );
}

/** The latest page, followed by the events that were already on show, unless that would leave a gap. */
function withOlder(latest, shown) {
  const at = shown?.events.findIndex(({ version }) => version === latest.events.at(-1).version);
  return at >= 0 ? { events: [...latest.events, ...shown.events.slice(at + 1)], next: shown.next } : latest;
}

export function MemberHistoryScreen() {
  const load = useServerData(loadMemberEvents);
  const [longer, setLonger] = useState(null);
  const { events = [], next } = load.data ? withOlder(load.data, longer) : {};
  const older = useAction(async () => {
    const page = await loadMemberEvents(next);
    setLonger({ events: [...events, ...page.events], next: page.next });
  });
  return (
    <ListPage
      title={t("admin.history.title")}
      tabIndex={0}
      data={events}
      keyExtractor={({ version }) => String(version)}
      renderItem={({ item }) => <EventRow event={item} />}
      ListFooterComponent={
        <Stack style={{ paddingTop: space.md }}>
          <ErrorNotice error={older.error} onRetry={older.retry} />
          {!!next && <Button variant="secondary" label={t("admin.history.older")} onPress={older.run} />}
        </Stack>
      }
    >
      <ServerStatus load={load} />
    </ListPage>
  );
}
