import { plainTwinOf, secureTwinOf } from "@benchstock/domain/firstTime.js";
import { t } from "../i18n";
import { ApiError, createClient } from "../services/client";
import { checkHealth } from "../services/setup";

const SECOND_TRY_MS = 3000;
// Android names its exception. iOS explains in the phone's language, so only its English is known here.
const CERTIFICATE_FAILURE = /certificate|CertPath|not verified|SSLPeerUnverified/i;

/** Resolves to whether the address is the plain side of one of our HTTPS servers. Any other failure rejects. */
const asksForHttps = (server, options) =>
  checkHealth(createClient({ server }), options).then(
    () => false,
    (error) => error.code === "https_required" || Promise.reject(error),
  );

/** A server that answers in plain HTTP on the same port is there, so it was its certificate that failed. */
const isCertificateFailure = async (server, { status, message }) =>
  status === 0 &&
  server.startsWith("https:") &&
  (CERTIFICATE_FAILURE.test(message) ||
    asksForHttps(plainTwinOf(server), { stallMs: SECOND_TRY_MS }).catch(() => false));

/**
 * Runs `call(server)` for an address that a person gave. A plain address is tried without a password first, since it
 * may stand for an HTTPS one. A certificate that the phone does not trust is reported at the address's field.
 */
export async function callGivenServer(given, call) {
  const server = given.startsWith("http:") && (await asksForHttps(given)) ? secureTwinOf(given) : given;
  try {
    return await call(server);
  } catch (error) {
    if (!(await isCertificateFailure(server, error))) throw error;
    const message = t("auth.server.untrusted");
    throw new ApiError({ status: 0, code: "untrusted", message, details: { server: message } });
  }
}
