import { useState } from "react";
import { Dialog } from "./Dialog";
import { DiscardQuestion } from "./DiscardQuestion";

/** A Dialog that asks before it closes on a changed form. */
export function FormDialog({ form, onClose, children, ...dialog }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <Dialog {...dialog} onClose={() => (form.api.state.isDefaultValue ? onClose() : setAsking(true))}>
      {children}
      {/* iOS shows a second modal only from inside the first. */}
      <DiscardQuestion visible={isAsking} onConfirm={onClose} onCancel={() => setAsking(false)} />
    </Dialog>
  );
}
