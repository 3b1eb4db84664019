import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import * as v from "valibot";
import { parse } from "#domain/parse.js";
import { text } from "#domain/text.js";
import { ledgerAsCsv } from "../services/ledgerExport.js";
import { querySchema, transactionFilters } from "./querySchemas.js";

function isTimeZone(timeZone) {
  try {
    return !!new Intl.DateTimeFormat("en-US", { timeZone });
  } catch {
    return false;
  }
}

const exportQuery = querySchema({
  ...transactionFilters,
  tz: v.pipe(text(60), v.check(isTimeZone, "Give a time zone, such as America/Chicago.")),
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
