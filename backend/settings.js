import path from "node:path";
import { fileURLToPath } from "node:url";

const BUILT_WEB_APP = fileURLToPath(new URL("../mobile/dist", import.meta.url));

/** `publicUrl` is left unset when it is to be the address that the server listens on. */
export function readSettings(env) {
  const dataDir = path.resolve(env.DATA_DIR || "data");
  return {
    host: env.HOST || "127.0.0.1",
    port: Number(env.PORT || 5000),
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, "") || undefined,
    dataDir,
    webDir: path.resolve(env.WEB_DIR || BUILT_WEB_APP),
    database: env.DATABASE_URL
      ? { mysqlUrl: env.DATABASE_URL }
      : { sqlitePath: path.join(dataDir, "benchstock.sqlite") },
    smtpUrl: env.SMTP_URL || undefined,
    mailFrom: env.MAIL_FROM || "Benchstock <benchstock@localhost>",
    s3: env.S3_URL
      ? {
          url: env.S3_URL,
          accessKey: env.S3_ACCESS_KEY,
          secretKey: env.S3_SECRET_KEY,
          region: env.S3_REGION || "us-east-1",
        }
      : undefined,
    catalogClasses: env.CATALOG_CLASSES?.split(/[\s,]+/).filter(Boolean) ?? [],
  };
}
