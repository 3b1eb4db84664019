import { useState } from "react";
import { t } from "../../i18n";
import { Button } from "./Button";
import { ConfirmDialog } from "./Dialog";

/**
 * A Button that asks before it acts. Under the text key `words` are its `action`, `question`, `consequence` and, unless
 * that is the action again, `confirm`. `values` fill them in. `children(close)` gives more to show with the question.
 */
export function ConfirmButton({ words, values = {}, label, danger, onConfirm, children, ...button }) {
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <>
      <Button label={label ?? t(`${words}.action`)} onPress={() => setAsking(true)} {...button} />
      {isAsking && (
        <ConfirmDialog
          danger={danger}
          title={t(`${words}.question`, values)}
          message={t(`${words}.consequence`, values)}
          confirmLabel={t([`${words}.confirm`, `${words}.action`])}
          onConfirm={() => onConfirm().then(close)}
          onCancel={close}
        >
          {children?.(close)}
        </ConfirmDialog>
      )}
    </>
  );
}
