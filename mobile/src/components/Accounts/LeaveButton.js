import { useState } from "react";
import { leaveOrganization } from "../../actions/organizations";
import { t } from "../../i18n";
import { isActive, useSession } from "../../stores/session";
import { Button, ConfirmDialog, Notice } from "../Common";
import { HeldByMember } from "../Loans/HeldByMember";
import { totalOf, useOwnUnsent } from "../Sync/useUnsent";

function UnsentHere({ orgId }) {
  const count = totalOf(useOwnUnsent().filter(({ scope }) => scope.orgId === orgId));
  return count > 0 && <Notice tone="caution" message={t("orgs.leave.unsent", { count })} />;
}

/** Ends the user's own membership or, while it is pending, withdraws their request. */
export function LeaveButton({ membership, ...props }) {
  const [asking, setAsking] = useState(false);
  const { orgId, orgName, status } = membership;
  const user = useSession((session) => session.user);
  const words = status === "pending" ? "orgs.withdraw" : "orgs.leave";
  return (
    <>
      <Button
        variant="dangerPlain"
        icon="user-x"
        label={t(`${words}.action`)}
        onPress={() => setAsking(true)}
        {...props}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t(`${words}.question`, { orgName })}
        message={t(`${words}.consequence`)}
        confirmLabel={t(`${words}.confirm`)}
        onConfirm={() => leaveOrganization(membership)}
        onCancel={() => setAsking(false)}
      >
        <UnsentHere orgId={orgId} />
        {isActive(membership) && (
          <HeldByMember member={{ userId: user.id, displayName: user.displayName }} onClose={() => setAsking(false)} />
        )}
      </ConfirmDialog>
    </>
  );
}
