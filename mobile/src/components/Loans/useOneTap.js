import { submitChange } from "../../actions/queue";
import { useAction } from "../../hooks/useAction";
import { newId } from "../../platform/ids";
import { showConfirmation } from "../../stores/confirmation";

/** Saves a change that needs no form, and confirms it. `run(change, onSaved?)` takes it without a `clientId`. */
export const useOneTap = () =>
  useAction(async (change, onSaved) => {
    const clientId = newId();
    await submitChange({ ...change, clientId });
    showConfirmation([clientId]);
    onSaved?.();
  });
