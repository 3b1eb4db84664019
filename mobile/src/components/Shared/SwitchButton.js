import { useState } from "react";
import { useIsWide } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { lockDevice } from "../../stores/sharedDevice";
import { hasUnsavedInput } from "../../stores/unsavedInput";
import { IconButton, SmallButton } from "../Common";
import { DiscardQuestion } from "../Common/DiscardQuestion";

const NO_WIDER = { maxWidth: 320 };

/** Locks a shared device for the next clerk, from the top bar. */
export function SwitchButton({ name }) {
  const [isAsking, setAsking] = useState(false);
  const label = t("shared.switchFrom", { name });
  const onPress = () => (hasUnsavedInput() ? setAsking(true) : lockDevice());
  return (
    <>
      {useIsWide() ? (
        <SmallButton icon="lock" label={name} fullLabel={label} onPress={onPress} style={NO_WIDER} />
      ) : (
        <IconButton icon="lock" label={label} onPress={onPress} />
      )}
      <DiscardQuestion visible={isAsking} onConfirm={lockDevice} onCancel={() => setAsking(false)} />
    </>
  );
}
