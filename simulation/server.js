import { once } from "node:events";
import fs from "node:fs/promises";
import http from "node:http";
import os from "node:os";
import path from "node:path";
import pino from "pino";
import { v7 as uuid } from "uuid";
import { createApp } from "../backend/app.js";
import { openDatabase } from "../backend/database/connection.js";
import { openSqliteFile } from "../backend/database/engines/sqlite.js";
import { installationIdOf } from "../backend/database/queries/installation.js";
import { admit, foundUnit, makePerson } from "../backend/demo/people.js";
import { copyPhotos } from "../backend/services/backups/photoFiles.js";
import { applyOne } from "../backend/services/changes/applyOne.js";
import { readCursor } from "../backend/services/changes/cursor.js";
import { createServices, newEpoch } from "../backend/services/index.js";
import { journalFolderIn } from "../backend/services/journal/files.js";
import { createSection, listSections } from "../backend/services/sections.js";
import { startClerkSession } from "../backend/services/sharedDevices.js";
import { readSettings } from "../backend/settings.js";
import { beginCountsAndOrders } from "./countIntentions.js";
import { beginRequests } from "./requestIntentions.js";
import { beginKit } from "./kitIntentions.js";
import { statement } from "./statements.js";

export const POISON = "Always fails";
const PHONE_ROLES = ["admin", "lead", "lead", "maintainer", "maintainer"];

async function stockUnit(services) {
  const person = (name) =>
    makePerson(services, { email: `${uuid()}@test.example`, password: "simulated-1", displayName: name });
  const unit = await foundUnit(services, await person("Founder"), { name: "Simulated unit", unitCode: "SIM" });
  const { member } = unit.admin;
  const sections = [
    ...(await listSections(services, member)),
    await createSection(services, member, { name: "Second" }),
  ];
  const sectionIds = sections.map(({ id }) => id);
  const people = [];
  for (const role of PHONE_ROLES) people.push(await admit(services, unit, await person(role), { role, sectionIds }));

  const apply = async (kind, fields) => (await applyOne(services, member, { kind, ...fields })).row;
  const add = (nomenclature, category, quantity, sectionId = sectionIds[0]) =>
    apply("item.create", { nomenclature, category, quantity, sectionId, unitOfIssue: "EA", minLevel: 2 });
  const plenty = await add("PLENTY", "pol", 100_000);
  const scarce = await add("SCARCE", "bench_stock", 3);
  await add("SCARCE ELSEWHERE", "bench_stock", 4, sectionIds[1]);
  const tool = await add("TOOL", "tool", 3);
  await apply("incident.report", { clientId: uuid(), itemId: tool.id, cause: "broken", note: "Cracked" });
  const unrecorded = { type: "turn_in", unrecorded: true, quantity: 1, toFrom: "A runner", jobRef: "WO-1" };
  await apply("transaction", { clientId: uuid(), itemId: tool.id, ...unrecorded });
  const serialized = await add("SERIALIZED", "serialized", 0);
  await apply("serial.create", { itemId: serialized.id, serialNumber: "S1" });
  await beginKit(apply, await apply("serial.create", { itemId: serialized.id, serialNumber: "S2" }));
  await beginCountsAndOrders(apply, scarce);
  for (const person of people.slice(2, 4)) await beginRequests(services, person.member, scarce);
  const deviceId = uuid();
  await startClerkSession(services, unit.admin.caller, { orgId: member.orgId, deviceId });
  return { admin: member, people, deviceId, sectionIds, plentyId: plenty.id };
}

function knows({ sqlite, services }, cursor) {
  const { epoch, version, mark } = readCursor(cursor);
  const sql = "select mark from journal where :version between firstVersion and lastVersion";
  return epoch === services.epoch && (!version || statement(sqlite, sql).pluck().get({ version }) === mark);
}

/** The real backend on an in-memory database, which can be backed up, restored, and put back to its start. */
export async function startSimulatedServer() {
  const root = await fs.mkdtemp(path.join(os.tmpdir(), "benchstock-simulation-"));
  const lives = [];
  let app;

  /** A folder that is not given is a new and empty one. */
  async function boot(sqlite, { dataDir = path.join(root, uuid()), backupDir = path.join(root, uuid()) } = {}) {
    const settings = readSettings({ DATA_DIR: dataDir, BACKUP_DIR: backupDir });
    const db = await openDatabase({ sqlite });
    const services = await createServices({ db, settings, log: pino({ enabled: false }), print() {} });
    await fs.mkdir(journalFolderIn(backupDir, await installationIdOf(db)), { recursive: true });
    lives.push({ sqlite, services });
    Object.assign(server, lives.at(-1));
    app = createApp(services);
  }

  async function endLives() {
    for (const { services } of lives.splice(0)) await services.close();
    await fs.rm(root, { recursive: true, force: true });
  }

  const listener = http.createServer((req, res) => app(req, res)).listen(0, "127.0.0.1");
  await once(listener, "listening");

  const server = {
    url: `http://127.0.0.1:${listener.address().port}`,
    /** The latest database, as it stood at the end of its life or stands now, that has the commits which cursors name. */
    databaseKnowing: (cursors) => lives.findLast((life) => cursors.every((cursor) => knows(life, cursor))).sqlite,
    /** Every database of this run, oldest first. */
    databases: () => lives.map(({ sqlite }) => sqlite),
    backUp: () => server.sqlite.serialize(),
    async restore(backup, { isRollback, keepsFolder, keepsPhotos }) {
      const { dataDir, backupDir } = server.services.settings;
      if (keepsFolder) await server.services.copier.copy();
      const sqlite = openSqliteFile(backup);
      if (!isRollback) {
        sqlite.prepare("update installation set value = ? where name = 'epoch'").run(newEpoch());
        sqlite.exec("delete from sessions");
      }
      const lost = server.services.photoStore;
      await boot(sqlite, { ...(keepsPhotos && { dataDir }), ...(keepsFolder && { backupDir }) });
      // A backup holds the files of its own photos.
      await copyPhotos(server.services.db, lost, server.services.photoStore, { onlyNew: true });
      await server.services.copier.recover();
    },
    async startOver() {
      await endLives();
      await boot(openSqliteFile(start));
    },
    async close() {
      listener.close();
      listener.closeAllConnections();
      await endLives();
    },
  };

  await boot(openSqliteFile(":memory:"));
  server.unit = await stockUnit(server.services);
  server.sqlite.exec(`
    create trigger poison before insert on transactions when new.toFrom = '${POISON}'
    begin select raise(abort, 'simulated fault'); end`);
  const start = server.backUp();
  return server;
}
