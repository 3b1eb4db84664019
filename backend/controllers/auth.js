import * as v from "valibot";
import * as schemas from "#domain/accounts.js";
import { parse } from "#domain/parse.js";
import { idSchema } from "#domain/text.js";
import * as accounts from "../services/accounts.js";
import { endSession, organizationToken } from "../services/sessions.js";
import { answering } from "./answering.js";

const withBody = (status, schema, act) => answering(status, ({ services, body }) => act(services, parse(schema, body)));

export const signUp = withBody(201, schemas.signUpSchema, accounts.signUp);
export const signIn = withBody(200, schemas.signInSchema, accounts.signIn);
export const verify = withBody(204, schemas.verifyEmailSchema, accounts.verifyEmail);
export const sendReset = withBody(204, schemas.forgotPasswordSchema, accounts.sendPasswordReset);
export const reset = withBody(204, schemas.resetPasswordSchema, accounts.resetPassword);

export const status = answering(200, ({ services, caller }) => accounts.accountStatus(services, caller.userId));
export const resend = answering(204, ({ services, caller }) => accounts.sendVerification(services, caller.userId));
export const signOut = answering(204, ({ services, caller }) => endSession(services, caller.sessionId));

const orgChoiceSchema = v.object({ orgId: idSchema });

export const enterOrganization = answering(200, async ({ services, caller, body }) => ({
  token: await organizationToken(services, caller.sessionId, parse(orgChoiceSchema, body).orgId),
}));
