import fs from "node:fs";
import path from "node:path";
import { makeAutomaticBackup } from "../../services/backups/automatic.js";
import { issue } from "./changes.js";
import { contentsOf } from "./contents.js";
import { dataFolderPerTest } from "./onDisk.js";
import { apiAs, newUnit, PASSWORD } from "./unit.js";

export let place;

/** Gives each test a `place`: a data folder and a backups' folder of its own. */
export function placePerTest() {
  place = dataFolderPerTest();
}

export const backUp = ({ services }) => makeAutomaticBackup(services.db, place.settings, {});
export const copy = ({ services }) => services.copier.copy();
export const folder = () =>
  path.join(
    place.backupDir,
    fs.readdirSync(place.backupDir).find((name) => /^journal/.test(name)),
  );

export function loseData() {
  for (const name of fs.readdirSync(place.dataDir).filter((each) => /^(benchstock|photos)/.test(each))) {
    fs.rmSync(path.join(place.dataDir, name), { recursive: true });
  }
}

export async function journalled(db) {
  const { installation, sessions, links, limits, knownSources, journalProgress, ...rest } = await contentsOf(db);
  return rest;
}

export async function signIn(backend, { user, member }, password = PASSWORD) {
  const { body } = await apiAs(backend).post("/auth/signin", { email: user.email, password }).expect(200);
  const { token } = (await apiAs(backend, body.token).post("/auth/org", { orgId: member.orgId }).expect(200)).body;
  return { token, ...apiAs(backend, token) };
}

/** A backend with a unit, 100 of an item, and a backup of those. */
export async function backedUpUnit() {
  const backend = await place.open();
  const unit = await newUnit(backend);
  const item = await unit.addItem({ quantity: 100 });
  const backup = (await backUp(backend)).folder;
  const draw = (quantity, api = unit.admin) => api.post("/transactions", issue(item, quantity)).expect(201);
  const quantityOn = async (opened) =>
    (await (await signIn(opened, unit.admin)).get(`/items/${item.id}`)).body.quantity;
  return { ...unit, backend, backup, item, draw, quantityOn };
}
