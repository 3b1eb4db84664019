import { isLow } from "@benchstock/domain/items.js";
import { can } from "@benchstock/domain/permissions.js";
import { t } from "../../i18n";
import { requestsOfItem } from "../../queries/requests";
import { Card } from "../Common";
import { LeadActions, OwnAction } from "./RequestActions";
import { RequestButton } from "./RequestButton";
import { RequestRow } from "./RequestRow";
import { useRequestDialogs } from "./useRequestDialogs";

/** An item's open requests. One is offered when the item is short or is another section's, unless the member can order it. */
export function ItemRequests({ view, item }) {
  const { onAsk, dialog } = useRequestDialogs(view);
  if (item.deletedAt) return null;
  const may = (action) => can(view.actor, action, item.sectionId);
  const isOffered = !may("order") && (!item.quantity || isLow(item) || !may("issue"));
  const requests = requestsOfItem(view, item.id);
  return (
    <>
      {requests.length > 0 && (
        <Card title={t("reorder.lists.requests")}>
          {requests.map((request) => (
            <RequestRow
              key={request.id}
              isBare
              onItemPage
              {...{ view, request }}
              action={<OwnAction {...{ view, request, onAsk }} />}
            >
              {can(view.actor, "order", request.sectionId) && <LeadActions {...{ view, request, onAsk }} />}
            </RequestRow>
          ))}
        </Card>
      )}
      {isOffered && <RequestButton compact wanted={{ itemId: item.id }} />}
      {dialog}
    </>
  );
}
