import * as v from "valibot";
import { idSchema, requiredText, text } from "./text.js";

export const EMAIL_COOLDOWN_SECONDS = 60;

const emailSchema = v.pipe(
  requiredText(254, "Enter your email address."),
  v.toLowerCase(),
  v.rfcEmail("Enter an email address, such as name@unit.example."),
);

const anyPassword = v.pipe(
  v.string("Enter your password."),
  v.nonEmpty("Enter your password."),
  v.maxLength(200, "Use at most 200 characters."),
);

const newPassword = v.pipe(
  anyPassword,
  v.check(
    (value) => value.length >= 10 && /\p{L}/u.test(value) && /\d/.test(value),
    "Use at least 10 characters, with a letter and a digit.",
  ),
);

const linkToken = requiredText(200, "This link is incomplete.");

/** A random id that a device keeps to itself and its server. A device that has signed in before cannot be locked out. */
const deviceId = v.optional(idSchema);

export const signUpSchema = v.object({
  email: emailSchema,
  password: newPassword,
  displayName: v.nullish(text(80)),
  deviceId,
});
export const signInSchema = v.object({ email: emailSchema, password: anyPassword, deviceId });
export const forgotPasswordSchema = v.object({ email: emailSchema });
export const resetPasswordSchema = v.object({ token: linkToken, password: newPassword });
export const verifyEmailSchema = v.object({ token: linkToken });
export const linkSchema = v.object({
  kind: v.picklist(["verify", "reset"], "Give verify or reset."),
  token: linkToken,
});
export const profileSchema = v.object({ displayName: requiredText(80, "Enter your name.") });
export const changePasswordSchema = v.object({ currentPassword: anyPassword, password: newPassword });
