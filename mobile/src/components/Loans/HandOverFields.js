import { useState } from "react";
import { t } from "../../i18n";
import { likelyJobs } from "../../queries/people";
import { Notice, useBoundField } from "../Common";
import { RecentField } from "../Movement/RecentField";
import { PersonField } from "./PersonField";

/** A form's `toFrom`, with the `agreedName` that answers a doubt about it. */
export function FormPerson({ form, ...field }) {
  const person = useBoundField(form, "toFrom");
  const agreed = useBoundField(form, "agreedName");
  // An answer may leave the name as it was typed, and its error would stay.
  const isAnswered = !!form.failure && agreed.value !== form.failure.values.agreedName;
  return <PersonField {...field} {...person} agreed={agreed} error={!isAnswered && person.error} />;
}

/** Who takes or brings something, and for which job: a form's `toFrom` and `jobRef`. A loan that `namesJob` needs no others offered. */
export function PersonAndJob({ form, view, type, enrolls, needsJob, namesJob }) {
  // Read once, so that a pull cannot move a choice under someone's finger.
  const [jobs] = useState(() => likelyJobs(view));
  return (
    <>
      <FormPerson label={t(`inventory.movement.person.${type}`)} {...{ form, view, enrolls }} />
      <RecentField
        form={form}
        name="jobRef"
        recent={namesJob ? [] : jobs}
        label={t("inventory.fields.jobRef")}
        placeholder={t(needsJob ? "inventory.movement.required" : "inventory.movement.optional")}
        autoCapitalize="characters"
      />
    </>
  );
}

/** Why the serial that a form was opened for cannot move, unless its status is one of those `allowed`. */
export function StuckSerial({ serial, allowed }) {
  const status = serial?.isFitted ? "fitted" : serial?.status;
  if (!serial || allowed.includes(status)) return null;
  const names = { serial: t("inventory.serialNumbered", serial), holder: serial.holder };
  return <Notice tone="caution" message={t(`loans.cannotMove.${status}`, names)} />;
}
