import { requiredText } from "@benchstock/domain/text.js";
import * as v from "valibot";
import { t } from "../i18n";

const ADDRESS = /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(:\d{1,5})?(?:\/[^\s]*)?$/;
const PRIVATE_ADDRESS =
  /^((10|127)\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$|^\[(::1\]|f[cd][a-f\d]{2}:)/;
const PRIVATE_NAME = /^[a-z][a-z\d-]*$|\.local$/;

const isPrivate = (host) => PRIVATE_ADDRESS.test(host) || PRIVATE_NAME.test(host);

function toOrigin(address) {
  const [, scheme, host, port = ""] = ADDRESS.exec(address);
  return `${scheme ?? (isPrivate(host) ? "http" : "https")}://${host}${port}`;
}

/** A server's address as people type or paste it. A password never crosses a public network in the clear. */
export const serverSchema = v.pipe(
  requiredText(2000, t("auth.server.missing")),
  v.toLowerCase(),
  v.regex(ADDRESS, t("auth.server.invalid")),
  v.transform(toOrigin),
  v.check((origin) => origin.startsWith("https") || isPrivate(ADDRESS.exec(origin)[2]), t("auth.server.insecure")),
);
