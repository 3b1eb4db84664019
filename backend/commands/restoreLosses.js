import { OperatorError } from "../operatorError.js";

const DAYS_KEPT_BY_DEVICES = 30;

export const keptByDevicesSince = () => Date.now() - DAYS_KEPT_BY_DEVICES * 24 * 3600 * 1000;

const LOSSES = {
  tooOld: `older than ${DAYS_KEPT_BY_DEVICES} days, which devices no longer keep`,
  byFormerMembers: "by people who would not be members after the restore",
  byLostRights: "by people who have since lost a role or a section, which may go to Needs review",
  imported: "from imports, until each file is imported again",
  toMembers: "to who is a member, and with what rights",
  deletedSections: "that deleted a section, which would be back",
};

const dayOf = (time) => new Date(time).toISOString().slice(0, 10);

/** `missed` is what `countMissedChanges` gives. */
export function refuseLosses(missed) {
  const lost = Object.keys(LOSSES).filter((fate) => missed[fate]);
  if (!lost.length) return;
  throw new OperatorError(
    [
      "Nothing was restored. The present database has changes that this backup lacks and that would not come back:",
      ...lost.map((fate) => `  ${missed[fate]} ${LOSSES[fate]}`),
      "Restore a newer backup, or add --accept-loss to go on without them.",
    ].join("\n"),
  );
}

/** Says no more about what devices will bring back than is known. */
export function describeResending({ madeAt }, missed) {
  if (missed) return `Changes that the backup lacks and their devices are to resend: ${missed.resendable ?? 0}.`;
  const since = keptByDevicesSince();
  const resent = `Devices resend their own changes of the last ${DAYS_KEPT_BY_DEVICES} days. Repeat any import made since the backup.`;
  return madeAt < since ? `${resent}\nAny change made between ${dayOf(madeAt)} and ${dayOf(since)} is lost.` : resent;
}
