import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { parse } from "#domain/parse.js";
import { ledgerAsCsv } from "../services/ledgerExport.js";
import { querySchema, timeZoneSchema, transactionFilters } from "./querySchemas.js";

const exportQuery = querySchema({
  ...transactionFilters,
  tz: timeZoneSchema,
});

export async function exportLedger(req, res) {
  const parts = ledgerAsCsv(req.app.locals.services, res.locals.member, parse(exportQuery, req.query));
  res.attachment("transactions.csv");
  try {
    await pipeline(Readable.from(parts, { highWaterMark: 1 }), res);
  } catch (error) {
    const readerLeft = error.code === "ERR_STREAM_PREMATURE_CLOSE";
    if (!readerLeft) throw error;
  }
}
