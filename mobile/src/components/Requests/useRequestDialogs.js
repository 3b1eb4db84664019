import { useState } from "react";
import { closeRequest } from "../../actions/requests";
import { t } from "../../i18n";
import { orderRowOf } from "../../queries/requests";
import { nameOfRequest } from "../../utils/requests";
import { ConfirmDialog } from "../Common";
import { MarkOrderedDialog } from "../Orders/MarkOrderedDialog";
import { AnswerDialog } from "./AnswerDialog";
import { MatchDialog } from "./MatchDialog";

function WithdrawDialog({ request, onClose }) {
  return (
    <ConfirmDialog
      danger
      title={t("requests.withdraw.title")}
      message={t(`requests.withdraw.${request.orderId ? "orderStays" : "message"}`, { name: nameOfRequest(request) })}
      confirmLabel={t("requests.withdraw.confirm")}
      cancelLabel={t("reorder.cancel.keep")}
      onConfirm={() => closeRequest(request).then(onClose)}
      onCancel={onClose}
    />
  );
}

const OrderDialog = ({ view, request, onClose }) => (
  <MarkOrderedDialog view={view} rows={[orderRowOf(view, request.item)]} onClose={onClose} />
);

const DIALOGS = {
  order: OrderDialog,
  match: MatchDialog,
  in: AnswerDialog,
  declined: AnswerDialog,
  withdraw: WithdrawDialog,
};

/** `onAsk(question, request)` opens one of DIALOGS. Render `dialog` outside the list, so that it outlasts its row. */
export function useRequestDialogs(view) {
  const [asked, setAsked] = useState(null);
  const Asking = DIALOGS[asked?.question];
  return {
    onAsk: (question, request) => setAsked({ question, request }),
    dialog: asked && (
      <Asking view={view} request={asked.request} result={asked.question} onClose={() => setAsked(null)} />
    ),
  };
}
