import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useStore } from "@tanstack/react-form";
import { useEffect, useState } from "react";
import { useLeaveWarning } from "../../hooks/useLeaveWarning";
import { holdUnsavedInput } from "../../stores/unsavedInput";
import { DiscardQuestion } from "./DiscardQuestion";

/** While a form is changed, holds back a navigation action that would leave its screen, and tells `onHeld` of it. */
export function useHoldScreen({ api }, onHeld, alsoChanged = false) {
  const navigation = useNavigation();
  const changed = useStore(api.store, (state) => !state.isDefaultValue) || alsoChanged;
  useLeaveWarning(changed);
  useEffect(() => (changed ? holdUnsavedInput() : undefined), [changed]);
  usePreventRemove(changed, ({ data }) => {
    if (api.state.isSubmitting) navigation.dispatch(data.action);
    else onHeld(data.action);
  });
}

/**
 * Asks before a screen is left with a changed form, and returns the dialog to render. Leaving from the form's own
 * `onSubmit` asks nothing. `alsoChanged` is for input kept outside the form, such as photos.
 */
export function useDiscardGuard(form, alsoChanged) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  useHoldScreen(form, setHeldAction, alsoChanged);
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
