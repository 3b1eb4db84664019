import * as v from "valibot";
import * as schemas from "#domain/accounts.js";
import { parse } from "#domain/parse.js";
import { deviceNameSchema } from "#domain/sharedDevices.js";
import { idSchema } from "#domain/text.js";
import { addressOf } from "../middleware/addressLimit.js";
import * as accounts from "../services/accounts.js";
import * as links from "../services/links.js";
import { endSession, organizationToken } from "../services/sessions.js";
import { startClerkSession } from "../services/sharedDevices.js";
import { answering } from "./answering.js";

const withBody = (status, schema, act) => answering(status, ({ services, body }) => act(services, parse(schema, body)));

const withAddress = (status, schema, act) => (req, res) =>
  withBody(status, schema, (services, fields) => act(services, { ...fields, address: addressOf(req) }))(req, res);

export const signUp = withAddress(201, schemas.signUpSchema, accounts.signUp);
export const signIn = withAddress(200, schemas.signInSchema, accounts.signIn);
export const checkLink = withBody(204, schemas.linkSchema, ({ db }, { kind, token }) =>
  links.checkLink(db, kind, token),
);
export const verify = withBody(204, schemas.verifyEmailSchema, accounts.verifyEmail);
export const sendReset = withBody(204, schemas.forgotPasswordSchema, accounts.sendPasswordReset);
export const reset = withBody(204, schemas.resetPasswordSchema, accounts.resetPassword);

export const status = answering(200, ({ services, caller }) => accounts.accountStatus(services, caller.userId));
export const resend = answering(204, ({ services, caller }) => accounts.sendVerification(services, caller.userId));
export const signOut = answering(204, ({ services, caller }) => endSession(services, caller.sessionId));
export const changePassword = answering(204, ({ services, caller, body }) =>
  accounts.changePassword(services, caller, parse(schemas.changePasswordSchema, body)),
);
export const changeProfile = answering(200, ({ services, caller, body }) =>
  accounts.changeDisplayName(services, caller, parse(schemas.profileSchema, body)),
);

const orgChoiceSchema = v.object({
  orgId: idSchema,
  shared: v.nullish(v.boolean("Give true or false.")),
  deviceId: v.nullish(idSchema),
  deviceName: v.nullish(deviceNameSchema),
});

export const enterOrganization = answering(200, async ({ services, caller, body }) => {
  const { shared, ...choice } = parse(orgChoiceSchema, body);
  if (shared) return startClerkSession(services, caller, choice);
  return { token: await organizationToken(services, caller.sessionId, choice.orgId) };
});
