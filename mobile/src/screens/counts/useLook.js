import { isoTime } from "@benchstock/domain/clock.js";
import { invalidField } from "@benchstock/domain/errors.js";
import { useState } from "react";
import { Notice } from "../../components/Common";
import { t } from "../../i18n";

/**
 * The moment at which someone looked at an item's shelf: when their form opened, or they last looked `again()`. If the
 * record moves after that, only they know which came first, so they are asked to look again.
 */
export function useLook(view, item) {
  const now = () => ({ at: isoTime(view.deviceNow()), seen: item.quantity });
  const [{ at, seen }, setLook] = useState(now);
  const hasMoved = seen !== item.quantity;
  return {
    seen,
    now: item.quantity,
    hasMoved,
    /** `moved` is what the person has just done to the record themselves. */
    again: (moved = 0) => setLook({ ...now(), seen: item.quantity + moved }),
    /** The fields that date a count. Throws at a form's field if the record has moved. */
    timeFor(field) {
      if (hasMoved) throw invalidField(field, t("counts.checkFirst"));
      return { occurredAt: at, isDeviceTime: true };
    },
  };
}

export function MovedNotice({ look, form, isBlind }) {
  if (!look.hasMoved || form.api.state.isSubmitting) return null;
  return (
    <Notice
      tone="caution"
      message={isBlind ? t("counts.movedBlind") : t("inventory.movement.moved", { seen: look.seen, now: look.now })}
      action={{ label: t("inventory.movement.recounted"), onPress: () => look.again() }}
    />
  );
}
