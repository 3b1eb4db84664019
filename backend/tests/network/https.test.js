import { createHash, X509Certificate } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import path from "node:path";
import { addressInCode } from "#domain/firstTime.js";
import { startServer } from "../../../e2e/support/server.js";
import { terminalCode } from "../../network/terminalCode.js";
import { authorityOf, getSecurely, privateAuthority } from "../support/https.js";
import { benchstock, refused, succeeded } from "../support/installation.js";
import { apiAs, PASSWORD } from "../support/unit.js";

const portOf = ({ url }) => new URL(url).port;

describe("with an authority of its own", () => {
  let server, port, ca;

  beforeAll(async () => {
    server = await startServer({}, ["--network"]);
    [port, ca] = [portOf(server), authorityOf(server)];
  });
  afterAll(() => server.dispose());

  test("it prints its address, a code that leads there, and the fingerprint", async () => {
    const [, code] = server.log.match(/or open (\S+)/);
    expect(addressInCode(code)).toBe(`https://127.0.0.1:${port}`);
    expect(server.log).toContain(`Benchstock is at https://127.0.0.1:${port}`);
    expect(server.log).toContain(terminalCode(code));
    expect(server.log).toContain(new X509Certificate(ca).fingerprint256);
  });

  test("the terminal and the first-time page also give the thumbprint, as Windows writes it", async () => {
    const thumbprint = createHash("sha1").update(new X509Certificate(ca).raw).digest("hex");
    expect(server.log).toContain(thumbprint);
    expect(await (await fetch(`${server.url}/start`)).text()).toContain(thumbprint);
  });

  test("it answers a device that trusts it, and holds no browser to HTTPS", async () => {
    expect((await getSecurely({ port, ca })).status).toBe(204);
    const { headers } = await getSecurely({ port, ca, name: "localhost", route: "/inventory" });
    expect(headers).toHaveProperty("content-security-policy");
    expect(headers).not.toHaveProperty("strict-transport-security");
    await expect(getSecurely({ port })).rejects.toThrow(/certificate/);
  });

  test("plain HTTP gives the first-time page and the authority, and nothing else", async () => {
    const get = (route, headers) => fetch(server.url + route, { redirect: "manual", headers });
    const page = await (await get("/start", { "User-Agent": "Test (iPhone)" })).text();
    expect(page).toMatch(/open>\s*<summary>iPhone/);
    expect(page).not.toMatch(/<form|<input/);
    expect(await (await get(page.match(/href="(\S+\.crt)"/)[1])).text()).toBe(ca);
    for (const route of ["/", "/sw.js", "/reset?token=abc", "/start/signer.key"]) {
      expect((await get(route, { "X-Forwarded-Proto": "https" })).headers.get("location")).toBe("/start");
    }
    const signUp = await apiAs(server).post("/auth/signup", { email: "new@test.example", password: PASSWORD });
    expect([signUp.status, signUp.body.code]).toEqual([403, "https_required"]);
    await apiAs(server).get("/health").expect(403);
  });

  test("its files are private to the server's user", () => {
    const folder = path.join(server.dataDir, "tls");
    const files = [folder, ...fs.readdirSync(folder).map((name) => path.join(folder, name))];
    expect(files.map((file) => fs.statSync(file).mode & 0o077)).toEqual([0, 0, 0, 0]);
  });

  test("it stops with a silent connection open, and is still trusted when it starts again", async () => {
    const silent = net.connect(port, "127.0.0.1").on("error", () => {});
    await once(silent, "connect");
    await server.stop();
    await server.start();
    expect((await getSecurely({ port, ca })).status).toBe(204);
  });

  test("it is still trusted after a restore on a new machine, even one that has made an authority of its own", async () => {
    const env = { DATA_DIR: server.dataDir };
    const backups = `${server.dataDir}-elsewhere`;
    expect(await benchstock(["backup", backups], env)).toEqual(succeeded(/Backed up/));
    await server.stop();
    fs.rmSync(server.dataDir, { recursive: true });
    await server.start();
    await server.stop();
    expect(authorityOf(server)).not.toBe(ca);
    const backup = fs.readdirSync(backups).find((name) => name.startsWith("benchstock-"));
    expect(await benchstock(["restore", path.join(backups, backup), "--replace"], env)).toEqual(succeeded(/Restored/));
    await server.start();
    expect((await getSecurely({ port, ca })).status).toBe(204);
  });

  test("a name that the authority was not made for stops the start, and the authority stays", async () => {
    await server.stop();
    const env = { DATA_DIR: server.dataDir, HOST: "127.0.0.1", PORT: 0, PUBLIC_URL: "https://new.unit.example" };
    expect(await benchstock(["serve", "--network"], env)).toEqual(refused(/not made for new\.unit\.example/));
    expect(authorityOf(server)).toBe(ca);
  });
});

test("with the unit's certificate, it takes that one's name and makes no authority", async () => {
  const name = "stock.unit.example";
  const { ca, files, remove } = await privateAuthority([name]);
  const server = await startServer({ TLS_CERT: files.cert, TLS_KEY: files.key }, ["--network"]);
  const port = portOf(server);
  try {
    const { body } = await getSecurely({ port, ca, name, route: "/start" });
    expect(body).toContain(`href="https://${name}:${port}/"`);
    expect(body).not.toMatch(/Download the certificate/);
    expect(server.log).toContain(`or open https://${name}:${port}/start\n`);
    expect(fs.readdirSync(server.dataDir)).not.toContain("tls");
  } finally {
    await server.dispose();
    remove();
  }
});
