import { freeEveryCache } from "../../actions/sync";
import { ConfirmButton } from "../Common";

export const FreeSpaceButton = (props) => (
  <ConfirmButton words="unsent.space" variant="secondary" icon="trash-2" onConfirm={freeEveryCache} {...props} />
);
