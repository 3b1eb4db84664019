import { Refusal } from "@benchstock/domain/errors.js";
import { t } from "../i18n";
import { printHtml } from "../platform/printing";
import { fetchSetup } from "../services/setup";
import { accountClient } from "../stores/session";
import { posterHtml } from "../utils/poster";

const ON_THIS_COMPUTER = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|$)/;

/** The address is the one that the server gives out, since an admin at the server's own keyboard may use another. */
export async function printPoster({ orgName, joinCode }) {
  const setup = await fetchSetup(accountClient());
  if (ON_THIS_COMPUTER.test(setup.address)) throw new Refusal("invalid", { message: t("device.poster.unreachable") });
  await printHtml(posterHtml({ ...setup, orgName, joinCode }));
}
