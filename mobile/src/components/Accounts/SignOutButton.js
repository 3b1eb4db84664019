import { signOut } from "../../stores/session";
import { ConfirmButton } from "../Common";
import { UnsentWarning } from "../Sync/UnsentWarning";

export const SignOutButton = (props) => (
  <ConfirmButton danger words="auth.signOut" variant="dangerPlain" icon="log-out" onConfirm={signOut} {...props}>
    {() => <UnsentWarning />}
  </ConfirmButton>
);
