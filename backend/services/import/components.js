/** Reads a kit's list from a sheet. It writes nothing: the list is saved as a change, like one that was typed. */
import fs from "node:fs/promises";
import * as v from "valibot";
import { invalidField } from "#domain/errors.js";
import { componentFields, identityOf, MAX_COMPONENTS } from "#domain/kits/list.js";
import { parse } from "#domain/parse.js";
import { fillIn } from "./fillIn.js";
import { createFindings } from "./findings.js";
import { createQuestions } from "./questions.js";
import { readSheet } from "./reading/sheet.js";

const componentSchema = v.object(componentFields);
const FIELDS_READ = ["niin", "fsc", "nomenclature", "nameDetail", "partNumber", "unitOfIssue", "quantity", "stockTo"];

function newContext(ask) {
  const findings = createFindings();
  return { ask, findings, sections: [], questions: createQuestions({ unit: "EA", quantity: "one_each" }, findings) };
}

/** The columns that say what a kit holds. A sheet with one quantity gives the authorized one, whatever its heading. */
async function columnsIn(bytes, findings) {
  const trial = newContext();
  const { table, layout } = await readSheet(bytes, trial);
  // What was doubted about a column is told at the header's row, and only when columns are matched.
  const doubts = trial.findings.report([]).warnings.filter(({ row, code }) => row === layout.headerRow && !code);
  for (const { row, message } of doubts) findings.warning(row, null, message);
  const wanted = Object.entries(table.indexes).filter(([field]) => FIELDS_READ.includes(field));
  const { stockTo, ...columns } = Object.fromEntries(wanted);
  if (stockTo === undefined) return columns;
  return "quantity" in columns ? { ...columns, stockTo } : { ...columns, quantity: stockTo };
}

/** A component, with how many of it are `short` where the row says what is on hand. */
function componentOf({ row, item, filled, quantity: counted }, columns, findings) {
  const hasBoth = "stockTo" in columns;
  const quantity = hasBoth ? item.stockTo : counted;
  const atFault = hasBoth ? "stockTo" : "quantity";
  if (quantity === undefined) throw invalidField(atFault, "This row has no authorized quantity.");
  const { issues } = v.safeParse(componentFields.quantity, quantity);
  if (issues) throw invalidField(atFault, issues[0].message);
  // Without a stock number, only its part number tells one size from the next.
  const nomenclature = [filled.nomenclature, !item.niin && item.partNumber].filter(Boolean).join(" ");
  const component = parse(componentSchema, { nomenclature, niin: item.niin, fsc: item.fsc, quantity });
  if (!hasBoth) return component;
  if (counted === undefined) findings.warning(row, "quantity", "This is empty, so the component is taken as present.");
  if (counted !== undefined && !Number.isInteger(counted)) throw invalidField("quantity", "Enter a whole number.");
  return { ...component, short: Math.max(0, quantity - (counted ?? quantity)) };
}

function joined(earlier, component) {
  const quantity = earlier.quantity + component.quantity;
  const short = component.short === undefined ? undefined : earlier.short + component.short;
  return { ...parse(componentSchema, { ...earlier, quantity }), short };
}

export async function readComponents(ask) {
  const { path } = await ask("request");
  const bytes = await fs.readFile(path);
  const context = newContext(ask);
  const { findings } = context;
  const columns = await columnsIn(bytes, findings);
  const { layout, usualUnit, records } = await readSheet(bytes, { ...context, columns });
  if (records.length > MAX_COMPONENTS) throw invalidField("file", "A kit has at most 1,000 components.");
  const components = new Map();
  findings.accepted(await fillIn(records, usualUnit ?? "EA", context), (record) => {
    const component = componentOf(record, columns, findings);
    const earlier = components.get(identityOf(component));
    components.set(identityOf(component), earlier ? joined(earlier, component) : component);
    if (earlier) findings.warning(record.row, null, `${component.nomenclature} is listed again, and the rows add up.`);
  });
  if (!("quantity" in columns)) findings.warning(null, null, "No column holds the quantity, so each row is one.");
  return { components: [...components.values()], ...findings.report(layout.columns) };
}
