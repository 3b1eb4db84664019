import { Router } from "express";
import auth from "./auth.js";
import backups from "./backups.js";
import catalog from "./catalog.js";
import changes from "./changes.js";
import counts from "./counts.js";
import handovers from "./handovers.js";
import imports from "./imports.js";
import inventory from "./inventory.js";
import journal from "./journal.js";
import ledgerExport from "./ledgerExport.js";
import members from "./members.js";
import organizations from "./organizations.js";
import photos from "./photos.js";
import sections from "./sections.js";
import setup from "./setup.js";
import sharedDevices from "./sharedDevices.js";
import stock from "./stock.js";

const health = Router().get("/health", (_req, res) => res.status(204).end());

/** The busiest come first. */
export const routers = [
  changes,
  inventory,
  photos,
  counts,
  stock,
  handovers,
  health,
  auth,
  organizations,
  members,
  sections,
  catalog,
  ledgerExport,
  imports,
  setup,
  backups,
  journal,
  sharedDevices,
];
