/** Every refusal: its stable code, its HTTP status, and words fit to show to a person. */
const CATALOGUE = {
  malformed: [400, "The request could not be read."],
  signed_out: [401, "Your session has ended. Sign in again."],
  wrong_credentials: [401, "The email or password is wrong."],
  unverified: [403, "Verify your email address first."],
  https_required: [403, "This server answers only over HTTPS. Use its https:// address."],
  not_a_member: [403, "You are not an active member of this organization."],
  forbidden: [403, "Your role does not allow this in that section."],
  not_found: [404, "That was not found in this organization."],
  insufficient_stock: [409, "There is not enough on hand."],
  serial_unavailable: [409, "That serial is not available."],
  duplicate_serial: [409, "This item already has that serial number."],
  item_deleted: [409, "This item has been deleted."],
  item_in_use: [409, "Some of this item is still signed out. Turn it in first."],
  id_taken: [409, "That id is already in use."],
  client_id_reused: [409, "This change's id was already used for a different change."],
  stock_moved: [409, "The stock has moved since it was counted. Count it again."],
  may_be_out: [409, "This may be one that is signed out or broken. Close its loan, or say that it is an extra."],
  // No longer given, but a repeat of a change that release 0.2.0 refused gets its stored answer.
  count_finished: [409, "This count had already been finished."],
  count_open: [409, "Finish this count first."],
  order_filled: [409, "That order has already been received in full."],
  issue_refused: [409, "The issue that this turn-in reverses was refused."],
  not_signed_out: [409, "That is not signed out."],
  already_undone: [409, "That transaction has already been undone."],
  incident_settled: [409, "That has already been restocked, sent out or written off."],
  name_taken: [409, "Someone of that name is already on the roster."],
  still_holding: [409, "This person still holds something. Turn it in first."],
  already_settled: [409, "This review has already been settled."],
  left_out: [409, "The server was put back to a time before this change, which was left out on purpose."],
  exported: [409, "This change was exported, and may have been entered by hand. Check the log before you resend it."],
  withdrawn: [409, "This change could not be applied and was withdrawn for review."],
  reset: [409, "The server was restored from a backup. Sync again from the start."],
  photo_limit: [409, "This item already has 5 photos."],
  last_admin: [409, "An organization must keep at least one admin. Make someone else an admin first."],
  already_requested: [409, "You have already asked to join this organization, or are a member of it."],
  section_in_use: [409, "This section still holds items. Move or delete them first."],
  last_section: [409, "An organization keeps at least one section. Rename this one, or add another first."],
  out_of_date: [409, "Someone else changed this in the meantime. Look at it again, then decide."],
  quota_reached: [409, "This account has reached its quota."],
  sync_running: [409, "A NIIN sync is already running."],
  email_taken: [409, "An account with this email already exists. Sign in instead."],
  too_large: [413, "That is too large to send."],
  invalid: [422, "Some fields need correcting."],
  app_outdated: [426, "This app is older than the server. Update the app. Your changes are kept."],
  server_outdated: [426, "The server is older than this app. Ask whoever runs it to update it. Your changes are kept."],
  email_cooldown: [429, "Please wait before requesting another email."],
  too_many_tries: [429, "Too many tries. Wait a while, then try again."],
  server_error: [500, "The server had a problem and could not finish. Try again."],
  busy: [503, "The server is busy. Try again in a moment."],
  disk_full: [507, "The server's disk is full, so it could not finish. Tell whoever runs the server."],
};

export const isRefusalCode = (code) => Object.hasOwn(CATALOGUE, code);

export class Refusal extends Error {
  /** `details` maps a field to its message; `retryAfter` is in seconds. */
  constructor(code, { message, details, retryAfter } = {}) {
    const [status, usualMessage] = CATALOGUE[code];
    super(message ?? usualMessage);
    Object.assign(this, { code, status, details, retryAfter });
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export const invalidFields = (details) =>
  new Refusal("invalid", { message: Object.values(details).join(" "), details });
export const invalidField = (field, message) => invalidFields({ [field]: message });

/** The row itself, or a 404. */
export function found(row) {
  if (!row) throw new Refusal("not_found");
  return row;
}

/** The Refusal that `work` throws, if any. */
export function refusalOf(work) {
  try {
    work();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
