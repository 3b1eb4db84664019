import { PIN_LENGTH, pinSchema } from "@benchstock/domain/sharedDevices.js";
import * as v from "valibot";
import { FormText } from "../../components/Common";
import { t } from "../../i18n";

export const NO_PIN = { pin: "", pinAgain: "" };

/** The schema of a form with these fields and a new PIN. */
export const withNewPin = (entries) =>
  v.pipe(
    v.object({ ...entries, pin: pinSchema, pinAgain: v.string() }),
    v.forward(
      v.partialCheck(
        [["pin"], ["pinAgain"]],
        ({ pin, pinAgain }) => pin === pinAgain,
        () => t("shared.pin.differs"),
      ),
      ["pinAgain"],
    ),
  );

export function PinFields({ form }) {
  const digits = { form, secret: true, inputMode: "numeric", maxLength: PIN_LENGTH, autoComplete: "off" };
  return (
    <>
      <FormText {...digits} name="pin" label={t("shared.pin.label")} hint={t("shared.pin.hint")} />
      <FormText {...digits} submits name="pinAgain" label={t("shared.pin.again")} />
    </>
  );
}
