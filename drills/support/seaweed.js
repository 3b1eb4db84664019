import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { S3mini } from "s3mini";
import { freePorts, scratchFolder, startProgram } from "./programs.js";

/**
 * SeaweedFS on loopback, from the WEED setting or the PATH. Resolves to the S3 settings of a bucket in it, which is
 * reached over TLS if `tls` names the files of a `cert` and its `key`.
 */
export async function startSeaweed({ tls } = {}) {
  const folder = await scratchFolder();
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: "drill", credentials: [{ accessKey, secretKey }], actions: ["Admin", "Read", "Write"] };
  await fs.writeFile(path.join(folder, "s3.json"), JSON.stringify({ identities: [identity] }));

  const listeners = ["master", "volume", "filer", "s3"].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  if (tls) listeners.push("s3.port.https");
  const ports = Object.fromEntries((await freePorts(listeners.length)).map((port, at) => [listeners[at], port]));
  const options = {
    ...ports,
    dir: folder,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.volumeSizeLimitMB": 64,
    "volume.max": 64,
    "filer.localSocket": path.join(folder, "filer.socket"),
    "s3.localSocket": path.join(folder, "s3.socket"),
    s3: true,
    "s3.config": "s3.json",
    "s3.port.iceberg": 0,
    ...(tls && { "s3.cert.file": tls.cert, "s3.key.file": tls.key }),
  };
  const master = `http://127.0.0.1:${ports["master.port"]}`;
  const endpoint = `http://127.0.0.1:${ports["s3.port"]}/photos`;
  const bucket = new S3mini({ endpoint, accessKeyId: accessKey, secretAccessKey: secretKey, region: "us-east-1" });
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  await startProgram(process.env.WEED ?? "weed", ["server", ...flags], {
    cwd: folder,
    async isReady() {
      if (!(await bucket.bucketExists())) await bucket.createBucket();
      if (!(await bucket.objectExists("ready"))) await bucket.putObject("ready", "yes");
      // In 4.18 the first write starts a warm-up of 15 s, during which parallel writes can fail.
      const { error } = await (await fetch(`${master}/dir/assign?collection=photos`)).json();
      if (error) throw new Error(error);
    },
  });
  const S3_URL = tls ? `https://127.0.0.1:${ports["s3.port.https"]}/photos` : endpoint;
  return { S3_URL, S3_ACCESS_KEY: accessKey, S3_SECRET_KEY: secretKey };
}
