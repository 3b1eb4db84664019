import * as v from "valibot";
import { forgotPasswordSchema } from "#domain/accounts.js";
import { findUser } from "../database/queries/accounts.js";
import { asOnlyWriter } from "../database/journal/commit.js";
import { ACCOUNTS } from "../database/journal/entries.js";
import { unverifiedUsers, usersAskingForReset } from "../database/queries/waitingAccounts.js";
import { lastAddress } from "../network/announce.js";
import { terminalCode } from "../network/terminalCode.js";
import { OperatorError } from "../operatorError.js";
import { createLink } from "../services/links.js";
import { withLiveDatabase } from "./stores.js";

// Anyone can sign up, so a name must not be able to draw lines of its own in the terminal.
const describeUser = ({ email, displayName }) => `${email} (${displayName.replace(/\p{C}|\s/gu, " ")})`;

async function userWith(db, email) {
  const { success, output } = v.safeParse(forgotPasswordSchema, { email });
  const user = success && (await findUser(db, "email", output.email));
  if (!user) throw new OperatorError(`No account has the address ${email}. Nothing was changed.`);
  return user;
}

function printList(title, users, command) {
  if (!users.length) return;
  console.log([title, ...users.map((user) => `  ${describeUser(user)}`), `Answer with: ${command}`].join("\n"));
}

export const listWaiting = (settings) =>
  withLiveDatabase(settings.database, async (db) => {
    const [unverified, forgetful] = [await unverifiedUsers(db), await usersAskingForReset(db)];
    printList("Waiting to be verified, oldest first:", unverified, "benchstock accounts verify EMAIL");
    printList("Asked for a new password:", forgetful, "benchstock accounts reset EMAIL");
    if (!unverified.length && !forgetful.length) console.log("No account is waiting.");
  });

export const verifyAccounts = (settings, emails) =>
  withLiveDatabase(settings.database, async (db) => {
    const users = [];
    for (const email of emails) users.push(await userWith(db, email));
    await asOnlyWriter(db, ACCOUNTS, ({ save }) => save(...users.map(({ id }) => ["users", { id, emailVerified: 1 }])));
    for (const user of users)
      console.log(`${user.emailVerified ? "Already verified" : "Verified"}: ${describeUser(user)}`);
  });

export const printResetLink = (settings, email) =>
  withLiveDatabase(settings.database, async (db) => {
    const user = await userWith(db, email);
    const publicUrl = settings.publicUrl ?? lastAddress(settings.dataDir);
    if (!publicUrl) throw new OperatorError("The server's address is not known. Start the server, or set PUBLIC_URL.");
    const link = await createLink({ db, settings: { ...settings, publicUrl } }, "reset", user);
    console.log(`Show this only to ${describeUser(user)}. It sets a new password, once, within an hour.`);
    console.log(`${link}\n${terminalCode(link)}`);
  });
