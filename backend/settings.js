import net from "node:net";
import path from "node:path";
import { fileURLToPath } from "node:url";
import * as v from "valibot";
import { trustedAuthorities } from "./network/trustedAuthorities.js";
import { OperatorError } from "./operatorError.js";

const BUILT_WEB_APP = fileURLToPath(new URL("../mobile/dist", import.meta.url));

const listOf = (text) => text.split(/[\s,]+/).filter(Boolean);
const rule = (isValid, message) => v.pipe(v.string(), v.check(isValid, message));

function isUrl(text, protocols, isComplete = () => true) {
  const url = URL.parse(text);
  return !!url?.hostname && protocols.includes(url.protocol.slice(0, -1)) && isComplete(url);
}

function isSubnet(text) {
  const [, address, bits] = text.match(/^(.*?)(?:\/(\d+))?$/);
  return net.isIP(address) && (bits === undefined || (bits >= 1 && bits <= (net.isIPv4(address) ? 32 : 128)));
}

const neededWith = (other, name) =>
  v.forward(
    v.check((env) => !env[other] || !!env[name], `is needed with ${other}.`),
    [name],
  );

// No message repeats the value, which may hold a password.
const schema = v.pipe(
  v.partial(
    v.looseObject({
      HOST: rule(
        (text) => net.isIP(text) || /^[\w.-]+$/.test(text),
        "must be an address with no port, such as 127.0.0.1 or 0.0.0.0.",
      ),
      PORT: rule((text) => /^\d+$/.test(text) && text <= 65535, "must be a number up to 65535."),
      PUBLIC_URL: rule(
        (text) => isUrl(text, ["http", "https"], (url) => url.href.replace(/\/+$/, "") === url.origin),
        "must be an address with no path, such as https://stock.unit.example.",
      ),
      TRUST_PROXY: rule(
        (text) => text === "none" || listOf(text).every((entry) => entry === "loopback" || isSubnet(entry)),
        "must be none, loopback, or the proxies' addresses, such as 10.0.0.5 or 10.0.0.0/24.",
      ),
      DATABASE_URL: rule(
        (text) => text.split(/\s+/).every((url) => isUrl(url, ["mysql"], ({ pathname }) => pathname.length > 1)),
        "must look like mysql://user:password@host:3306/database. Leave it out to use the embedded database.",
      ),
      SMTP_URL: rule((text) => isUrl(text, ["smtp", "smtps"]), "must look like smtps://user:password@host:465."),
      MAIL_FROM: rule(
        (text) => /^[^\r\n]+@[^\s@]+$/.test(text),
        "must be a mail address, such as Benchstock <stock@unit.example>.",
      ),
      S3_URL: rule(
        (text) => isUrl(text, ["http", "https"]),
        "must be a bucket's address, such as https://s3.unit.example/benchstock.",
      ),
      CATALOG_CLASSES: rule(
        (text) => listOf(text).every((entry) => /^(\d\d){1,2}$/.test(entry)),
        "must list supply groups or classes, such as 53, 2540, 9150.",
      ),
    }),
  ),
  neededWith("S3_URL", "S3_ACCESS_KEY"),
  neededWith("S3_URL", "S3_SECRET_KEY"),
  neededWith("TLS_CERT", "TLS_KEY"),
  neededWith("TLS_KEY", "TLS_CERT"),
);

function checked(given) {
  const entries = Object.entries(given).map(([name, value]) => [name, String(value ?? "").trim()]);
  const { output, issues } = v.safeParse(schema, Object.fromEntries(entries.filter(([, value]) => value)));
  if (!issues) return output;
  throw new OperatorError(issues.map((issue) => `The setting ${v.getDotPath(issue)} ${issue.message}`).join("\n"));
}

export const embeddedDatabase = (folder) => ({ sqlitePath: path.join(folder, "benchstock.sqlite") });

/** Undefined for plain HTTP. With no files named, the server has an authority of its own. */
function httpsOf(env, network) {
  if (!network && !env.TLS_CERT) return undefined;
  if (env.PUBLIC_URL && new URL(env.PUBLIC_URL).protocol !== "https:") {
    throw new OperatorError("The setting PUBLIC_URL must start with https:// when the server uses HTTPS.");
  }
  return { certFile: env.TLS_CERT, keyFile: env.TLS_KEY };
}

/** `publicUrl` is left unset when it is to be the address that the server listens on. */
export function readSettings(given, { network } = {}) {
  const env = checked(given);
  const dataDir = path.resolve(env.DATA_DIR ?? "data");
  const ca = env.TRUSTED_CA && trustedAuthorities(env.TRUSTED_CA);
  return {
    host: env.HOST ?? (network ? "0.0.0.0" : "127.0.0.1"),
    https: httpsOf(env, network),
    trustedAuthorities: ca,
    port: Number(env.PORT ?? 5000),
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    trustedProxies: env.TRUST_PROXY === "none" ? [] : listOf(env.TRUST_PROXY ?? "loopback"),
    dataDir,
    backupDir: path.resolve(env.BACKUP_DIR ?? path.join(dataDir, "backups")),
    webDir: path.resolve(env.WEB_DIR ?? BUILT_WEB_APP),
    database: env.DATABASE_URL ? { mysqlUrl: env.DATABASE_URL, ca } : embeddedDatabase(dataDir),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? "Benchstock <benchstock@localhost>",
    s3: env.S3_URL && {
      url: env.S3_URL,
      accessKey: env.S3_ACCESS_KEY,
      secretKey: env.S3_SECRET_KEY,
      region: env.S3_REGION ?? "us-east-1",
      ca,
    },
    catalogClasses: listOf(env.CATALOG_CLASSES ?? ""),
  };
}
