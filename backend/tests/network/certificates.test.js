import { X509Certificate } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import tls from "node:tls";
import { jest } from "@jest/globals";
import { constraintsIn } from "../../network/certificates.js";
import { isPermitted } from "../../network/names.js";
import { ownCertificate } from "../../network/ownCertificate.js";
import { trustedAuthorities } from "../../network/trustedAuthorities.js";
import { unitCertificate } from "../../network/unitCertificate.js";
import { authorityOf, privateAuthority, signWithKeyOf } from "../support/https.js";

const DAY_MS = 24 * 3600 * 1000;
let dataDir;

const joinNetwork = (...cidrs) =>
  jest.spyOn(os, "networkInterfaces").mockReturnValue({
    wifi: cidrs.map((cidr) => ({ family: "IPv4", internal: false, address: cidr.split("/")[0], cidr })),
  });

beforeEach(() => {
  dataDir = fs.mkdtempSync(path.join(os.tmpdir(), "benchstock-test-"));
  jest.spyOn(os, "hostname").mockReturnValue("Shop");
  joinNetwork("192.168.1.20/24");
});

afterEach(() => {
  jest.restoreAllMocks();
  fs.rmSync(dataDir, { recursive: true });
});

// Nothing listens on this host: it only decides the names.
const open = (settings) => ownCertificate({ dataDir, host: "0.0.0.0", ...settings });

/** Whether OpenSSL, on loopback, takes a certificate as being `name`'s. */
async function isAccepted({ key, cert }, name) {
  const server = tls.createServer({ key, cert }, (socket) => socket.end());
  await once(server.listen(0, "127.0.0.1"), "listening");
  const socket = tls.connect({
    ...{ host: "127.0.0.1", port: server.address().port, ca: authorityOf({ dataDir }) },
    checkServerIdentity: (_, certificate) => tls.checkServerIdentity(name, certificate),
  });
  const accepted = await once(socket, "secureConnect").then(Boolean, () => false);
  socket.destroy();
  server.close();
  return accepted;
}

test("even with its key, the authority vouches only for this server and local addresses", async () => {
  joinNetwork("198.51.100.7/28");
  await open({ publicUrl: "https://stock.unit.example" });
  const expected = {
    "stock.unit.example": true,
    "shop.local": true,
    "10.1.2.3": true,
    "198.51.100.9": true,
    "198.51.100.17": false,
    "203.0.113.5": false,
    "2001:db8::1": false,
    "bank.example": false,
    "mail.unit.example": false,
    "beneath.stock.unit.example": false,
    "printer.local": false,
    "anything.shop": false,
  };
  const constraints = constraintsIn(authorityOf({ dataDir }));
  for (const [name, isOurs] of Object.entries(expected)) {
    const accepted = await isAccepted(await signWithKeyOf({ dataDir }, [name]), name);
    expect([name, accepted, isPermitted(name, constraints)]).toEqual([name, isOurs, isOurs]);
  }
  expect(constraintsIn(fs.readFileSync(path.join(dataDir, "tls/signer.crt"), "utf8"))).toEqual(constraints);
});

test("the certificate follows a changed address, and leaves out names that would void it", async () => {
  const { current } = await open();
  const before = await current();
  expect(await current()).toEqual(before);
  joinNetwork("10.4.0.9/16", "203.0.113.5/24");
  os.hostname.mockReturnValue("renamed");
  const after = await current();
  expect([before.name, after.name]).toEqual(["192.168.1.20", "10.4.0.9"]);
  expect([await isAccepted(before, after.name), await isAccepted(after, after.name)]).toEqual([false, true]);
});

test("the certificate is one that iOS takes, and renews itself", async () => {
  const { current } = await open();
  const { keyUsage, validFrom, validTo } = new X509Certificate((await current()).cert);
  expect(keyUsage).toEqual(["1.3.6.1.5.5.7.3.1"]);
  expect(Date.parse(validTo) - Date.parse(validFrom)).toBeLessThan(398 * DAY_MS);
  const later = Date.parse(validTo) - DAY_MS;
  jest.spyOn(Date, "now").mockReturnValue(later);
  expect(Date.parse(new X509Certificate((await current()).cert).validTo)).toBeGreaterThan(later + 200 * DAY_MS);
});

test("two servers that start together share one authority, and a damaged one is not replaced", async () => {
  const [first, second] = await Promise.all([open(), open()]);
  expect(second.authority).toEqual(first.authority);
  expect(fs.readdirSync(dataDir)).toEqual(["tls"]);
  fs.writeFileSync(path.join(dataDir, "tls/signer.key"), "");
  await expect(open()).rejects.toThrow(/cannot be used.*from a backup/);
  expect(authorityOf({ dataDir })).toBe(first.authority.certificate);
});

test("the unit's certificate is read again once renewed, and its faults are named", async () => {
  const unit = await privateAuthority(["stock.unit.example"]);
  const https = { certFile: unit.files.cert, keyFile: unit.files.key };
  const current = (settings) => unitCertificate({ https, host: "0.0.0.0", ...settings }).current();
  await unit.renew();
  expect(await current()).toEqual({ name: "stock.unit.example", cert: unit.cert, key: unit.key });
  expect((await current({ publicUrl: "https://other.example" })).fault).toMatch(/not for other\.example/);
  await expect(current({ https: { ...https, certFile: unit.files.ca } })).rejects.toThrow(/TLS_CERT and TLS_KEY must/);
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 400 * DAY_MS);
  expect((await current()).fault).toMatch(/expired/);
  unit.remove();
});

test("TRUSTED_CA reads a file as Windows saves it, and adds to the public authorities", async () => {
  const { certificate } = (await open()).authority;
  const file = path.join(dataDir, "unit.cer");
  const asPem = `\ufeffThe unit's root\n${certificate}`.replaceAll("\n", "\r\n");
  for (const content of [asPem, new X509Certificate(certificate).raw]) {
    fs.writeFileSync(file, content);
    expect(trustedAuthorities(file)).toEqual([...tls.rootCertificates, certificate]);
  }
});
