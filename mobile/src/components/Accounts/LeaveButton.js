import { leaveOrganization } from "../../actions/organizations";
import { t } from "../../i18n";
import { isActive, useSession } from "../../stores/session";
import { ConfirmButton, Notice } from "../Common";
import { HeldByMember } from "../Loans/HeldByMember";
import { totalOf, useOwnUnsent } from "../Sync/useUnsent";

function UnsentHere({ orgId }) {
  const count = totalOf(useOwnUnsent().filter(({ scope }) => scope.orgId === orgId));
  return count > 0 && <Notice tone="caution" message={t("orgs.leave.unsent", { count })} />;
}

/** Ends the user's own membership or, while it is pending, withdraws their request. */
export function LeaveButton({ membership, ...props }) {
  const { orgId, orgName, status } = membership;
  const user = useSession((session) => session.user);
  return (
    <ConfirmButton
      danger
      words={status === "pending" ? "orgs.withdraw" : "orgs.leave"}
      values={{ orgName }}
      variant="dangerPlain"
      icon="user-x"
      onConfirm={() => leaveOrganization(membership)}
      {...props}
    >
      {(close) => (
        <>
          <UnsentHere orgId={orgId} />
          {isActive(membership) && (
            <HeldByMember member={{ userId: user.id, displayName: user.displayName }} onClose={close} />
          )}
        </>
      )}
    </ConfirmButton>
  );
}
