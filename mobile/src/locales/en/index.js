import admin from "./admin.json";
import auth from "./auth.json";
import backups from "./backups.json";
import catalog from "./catalog.json";
import common from "./common.json";
import counter from "./counter.json";
import counts from "./counts.json";
import dashboard from "./dashboard.json";
import device from "./device.json";
import due from "./due.json";
import excess from "./excess.json";
import importing from "./import.json";
import inspection from "./inspection.json";
import inventory from "./inventory.json";
import kits from "./kits.json";
import labels from "./labels.json";
import leaving from "./leaving.json";
import ledger from "./ledger.json";
import loans from "./loans.json";
import lots from "./lots.json";
import orgs from "./orgs.json";
import parts from "./parts.json";
import photos from "./photos.json";
import queue from "./queue.json";
import recovery from "./recovery.json";
import reorder from "./reorder.json";
import requests from "./requests.json";
import shared from "./shared.json";
import units from "./units.json";
import transfer from "./transfer.json";
import unsent from "./unsent.json";

export default {
  admin,
  auth,
  backups,
  catalog,
  common,
  counter,
  counts,
  dashboard,
  device,
  due,
  excess,
  import: importing,
  inspection,
  inventory,
  kits,
  labels,
  leaving,
  ledger,
  loans,
  lots,
  orgs,
  parts,
  photos,
  queue,
  recovery,
  reorder,
  requests,
  shared,
  units,
  transfer,
  unsent,
};
