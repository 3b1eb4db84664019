import { Refusal } from "#domain/errors.js";
import { can } from "#domain/permissions.js";
import { callerOf, requireActiveMember } from "../services/sessions.js";

/** Each guard reads the caller anew, and leaves it in `res.locals` as `caller` and `member`. */
const guard = (check) => async (req, res, next) => {
  const token = req.headers.authorization?.replace(/^bearer /i, "");
  const caller = await callerOf(req.app.locals.services, token);
  check(caller);
  res.locals.caller = caller;
  res.locals.member = caller.member;
  next();
};

function requireVerified(caller) {
  if (!caller.emailVerified) throw new Refusal("unverified");
}

export const signedIn = guard(() => {});
export const verified = guard(requireVerified);

/** An active member with an organization-wide right. A right in a section is checked with the row it concerns. */
const allowedTo = (action) =>
  guard((caller) => {
    requireVerified(caller);
    requireActiveMember(caller);
    if (!can(caller.member, action)) throw new Refusal("forbidden", { message: "Your role does not allow this." });
  });

export const member = allowedTo("read");
export const admin = allowedTo("administer");
