import { Refusal } from "#domain/errors.js";
import { can } from "#domain/permissions.js";
import { callerOf, requireActiveMember } from "../services/sessions.js";

/** Each guard reads the caller anew, and leaves it in `res.locals` as `caller` and `member`. */
const guard =
  (...checks) =>
  async (req, res, next) => {
    const token = req.headers.authorization?.replace(/^bearer /i, "");
    const caller = await callerOf(req.app.locals.services, token);
    for (const check of checks) check(caller, req);
    res.locals.caller = caller;
    res.locals.member = caller.member;
    next();
  };

function requireVerified(caller) {
  if (!caller.emailVerified) throw new Refusal("unverified");
}

function requirePersonal(caller) {
  if (caller.isShared) throw new Refusal("forbidden", { message: "A shared device is for the inventory only." });
}

function requireMember(caller) {
  requireVerified(caller);
  requireActiveMember(caller);
}

/** An organization-wide right. A right in a section is checked with the row it concerns. */
const requireRight = (action) => (caller) => {
  if (!can(caller.member, action)) throw new Refusal("forbidden", { message: "Your role does not allow this." });
};

function requirePersonalIfElsewhere(caller, { params }) {
  if (params.id !== caller.member.orgId) requirePersonal(caller);
}

/** These two are all that a shared device's token passes, with `memberOfNamed` for its own organization. */
export const anySession = guard();
export const member = guard(requireMember, requireRight("read"));

export const signedIn = guard(requirePersonal);
export const verified = guard(requirePersonal, requireVerified);
export const memberOfNamed = guard(requireMember, requirePersonalIfElsewhere);
export const memberInPerson = guard(requireMember, requirePersonal);
export const admin = guard(requireMember, requirePersonal, requireRight("administer"));
