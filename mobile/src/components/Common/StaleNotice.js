import { STALE_FIELD } from "../../hooks/useStaleGuard";
import { t } from "../../i18n";
import { space } from "../../styles/tokens";
import { SmallButton } from "./Button";
import { Field } from "./Field";
import { useBoundField } from "./Form";
import { Row } from "./Layout";
import { Notice } from "./Notice";

/**
 * Says what changed under an open form, from useStaleGuard, and nothing while all is as it was seen. Each of `answers`
 * is `{label, onPress?}`, and lets the form be saved again. Keep it mounted: a refused Confirm scrolls to it.
 */
export function StaleNotice({ guard, title, message, answers, children }) {
  const { error } = useBoundField(guard.form, STALE_FIELD);
  if (!guard.changed.length) return null;
  const answer = (onPress) => () => {
    guard.accept();
    onPress?.();
  };
  return (
    <Field error={error}>
      <Notice tone="caution" title={title ?? t("queue.stale.title")} message={message}>
        {children}
      </Notice>
      <Row wrap gap="sm" style={{ paddingTop: space.xs }}>
        {answers.map(({ label, onPress }) => (
          <SmallButton
            key={label}

            grows
            label={label}
            onPress={answer(onPress)}
          />
        ))}
      </Row>
    </Field>
  );
}
