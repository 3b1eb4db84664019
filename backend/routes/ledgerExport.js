import { Router } from "express";
import { exportLedger } from "../controllers/ledgerExport.js";
import { compress } from "../utils/compress.js";
import { member } from "../utils/guards.js";

export default Router().get("/transactions.csv", member, compress, exportLedger);
