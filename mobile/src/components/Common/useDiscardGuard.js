import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useStore } from "@tanstack/react-form";
import { useEffect, useState } from "react";
import { useLeaveWarning } from "../../hooks/useLeaveWarning";
import { holdUnsavedInput } from "../../stores/unsavedInput";
import { DiscardQuestion } from "./DiscardQuestion";

/**
 * Asks before a screen is left with a changed form, and returns the dialog to render. Leaving from the form's own
 * `onSubmit` asks nothing. `alsoChanged` is for input kept outside the form, such as photos.
 */
export function useDiscardGuard({ api }, alsoChanged = false) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const changed = useStore(api.store, (state) => !state.isDefaultValue) || alsoChanged;
  useLeaveWarning(changed);
  useEffect(() => (changed ? holdUnsavedInput() : undefined), [changed]);
  usePreventRemove(changed, ({ data }) => {
    if (api.state.isSubmitting) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });
  return (
    <DiscardQuestion
      visible={!!heldAction}
      onConfirm={() => {
        setHeldAction(null);
        navigation.dispatch(heldAction);
      }}
      onCancel={() => setHeldAction(null)}
    />
  );
}
