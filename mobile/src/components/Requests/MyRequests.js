import { useState } from "react";
import { closeRequest } from "../../actions/requests";
import { useAction } from "../../hooks/useAction";
import { t } from "../../i18n";
import { isAnswered, ownRequests } from "../../queries/requests";
import { Card, ErrorNotice, SmallButton } from "../Common";
import { OwnAction } from "./RequestActions";
import { RequestRow } from "./RequestRow";
import { useRequestDialogs } from "./useRequestDialogs";

const ROWS_AT_FIRST = 3;
const ROWS_PER_PRESS = 20;

/** The member's requests, if they have any, until they have seen each one's answer. */
export function MyRequests({ view }) {
  const [most, setMost] = useState(ROWS_AT_FIRST);
  const { onAsk, dialog } = useRequestDialogs(view);
  const closing = useAction(closeRequest);
  const requests = ownRequests(view);
  if (!requests.length) return null;
  const hidden = requests.slice(most);
  return (
    <Card title={t("requests.mine")}>
      {requests.slice(0, most).map((request) => (
        <RequestRow
          key={request.id}
          isBare
          {...{ view, request }}
          action={<OwnAction {...{ view, request, onAsk }} onSeen={closing.run} />}
        />
      ))}
      {hidden.length > 0 && (
        <SmallButton
          label={t(hidden.some(isAnswered) ? "requests.moreAnswered" : "requests.more", { count: hidden.length })}
          onPress={() => setMost(most + ROWS_PER_PRESS)}
        />
      )}
      <ErrorNotice error={closing.error} onRetry={closing.retry} />
      {dialog}
    </Card>
  );
}
