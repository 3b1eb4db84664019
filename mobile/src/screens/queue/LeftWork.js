import { leadsDevice } from "@benchstock/domain/sharedDevices.js";
import { useState } from "react";
import { sendLeftToReview } from "../../actions/queue";
import { ConfirmDialog, Notice } from "../../components/Common";
import { t } from "../../i18n";

function LeftByOne({ author: { userId, displayName: name }, count, isLead }) {
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const action = {
    label: t("shared.left.send"),
    fullLabel: t("shared.left.sendOf", { name }),
    onPress: () => setAsking(true),
  };
  return (
    <>
      <Notice
        tone="caution"
        icon="user-x"
        message={t(isLead ? "shared.left.toLead" : "shared.left.toOthers", { name, count })}
        action={isLead ? action : undefined}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t("shared.left.question", { name })}
        message={t("shared.left.consequence")}
        confirmLabel={t("shared.left.send")}
        onConfirm={() => sendLeftToReview(userId).then(close)}
        onCancel={close}
      />
    </>
  );
}

/** For each clerk who is away from a shared device, the changes that wait for them or for a lead's word. */
export function LeftWork({ view }) {
  const left = view.pending.filter(({ isLeft, sentBy }) => isLeft && view.isAway(sentBy));
  const authors = new Map(left.map(({ author }) => [author.userId, author]));
  return [...authors].map(([userId, author]) => (
    <LeftByOne
      key={userId}
      author={author}
      count={left.filter((entry) => entry.author.userId === userId).length}
      isLead={leadsDevice(view.actor)}
    />
  ));
}
