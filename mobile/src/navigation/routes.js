import admin from "../screens/admin/routes";
import auth from "../screens/auth/routes";
import counter from "../screens/counter/routes";
import counts from "../screens/counts/routes";
import dashboard from "../screens/dashboard/routes";
import due from "../screens/due/routes";
import importing from "../screens/import/routes";
import inspection from "../screens/inspection/routes";
import inventory from "../screens/inventory/routes";
import kits from "../screens/kits/routes";
import ledger from "../screens/ledger/routes";
import loans from "../screens/loans/routes";
import orgs from "../screens/orgs/routes";
import photos from "../screens/photos/routes";
import queue from "../screens/queue/routes";
import reorder from "../screens/reorder/routes";
import shared from "../screens/shared/routes";

/**
 * Each area lists its screens as `{ name, path, getComponent, stages?, menu? }`.
 * - `getComponent` gives the screen, whose modules are thus run only when it is first opened.
 * - `path` is the web address: a pattern such as "items/:itemId", or React Navigation's `{ path, parse }`.
 * - `stages` are the values of `stageOf` in which the screen exists; by default only inside an organization.
 * - `isPersonal` leaves the screen out on a shared device.
 * - `outlivesSession` keeps the screen open when the stage changes.
 * - `outlivesSwitch` keeps it open when the organization changes, so it must hold nothing of the one on screen.
 * - `menu` is `{ icon, label, order, visible?(membership), Badge? }`, where `label` is a text key. `useMenu.js` says
 *   which places a role sees first; the others are behind More.
 */
const routes = [
  auth,
  orgs,
  dashboard,
  inventory,
  kits,
  counter,
  queue,
  photos,
  ledger,
  loans,
  counts,
  due,
  reorder,
  inspection,
  importing,
  admin,
  shared,
].flat();

const HOMES = {
  signedOut: "SignIn",
  locked: "Lock",
  unverified: "VerifyEmail",
  noOrganization: "OrgSelect",
  member: "Dashboard",
};

/** A stage's routes, its home first. */
export function routesOf(stage, isShared) {
  const open = routes.filter(
    ({ stages = ["member"], isPersonal }) => stages.includes(stage) && !(isShared && isPersonal),
  );
  const isHome = ({ name }) => name === HOMES[stage];
  return [...open.filter(isHome), ...open.filter((route) => !isHome(route))];
}
