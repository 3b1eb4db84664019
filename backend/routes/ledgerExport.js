import { Router } from "express";
import { exportLedger } from "../controllers/ledgerExport.js";
import { member } from "../middleware/guards.js";
import { largeAnswer } from "../middleware/largeAnswers.js";

export default Router().get("/transactions.csv", member, largeAnswer, exportLedger);
