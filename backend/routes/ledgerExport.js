import { Router } from "express";
import { exportLedger } from "../controllers/ledgerExport.js";
import { compress } from "../middleware/compress.js";
import { member } from "../middleware/guards.js";

export default Router().get("/transactions.csv", member, compress, exportLedger);
