import { useState } from "react";
import { t } from "../../i18n";
import { orderRowOf } from "../../queries/requests";
import { SmallButton } from "../Common";
import { MarkOrderedDialog } from "./MarkOrderedDialog";

/** Orders one item, whether or not it is low. */
export function OrderButton({ view, item, grows }) {
  const [isOrdering, setOrdering] = useState(false);
  return (
    <>
      <SmallButton
        icon="shopping-cart"
        label={t("requests.order.action")}
        onPress={() => setOrdering(true)}
        grows={grows}
      />
      {isOrdering && (
        <MarkOrderedDialog view={view} rows={[orderRowOf(view, item)]} onClose={() => setOrdering(false)} />
      )}
    </>
  );
}
