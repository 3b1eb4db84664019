import { dayInUtc } from "#domain/dueDates.js";
import { CATEGORIES } from "#domain/items.js";
import { inSnapshot } from "../database/connection.js";
import { lastCountTimes } from "../database/queries/counts.js";
import { dailyTotals } from "../database/queries/dailyTotals.js";
import { FIGURES } from "../database/queries/figures.js";
import { findTransactions } from "../database/queries/ledger.js";
import { stockCounts } from "../database/queries/stockCounts.js";
import { listSections } from "./sections.js";

const RECENT_TRANSACTIONS = 10;

const sum = (rows, field) => rows.reduce((total, row) => total + Number(row[field]), 0);

/** The figures of one section or of all, and again of each of those `sections`. They are read at one moment. */
export const summarize = ({ db }, member, { section, today = dayInUtc() }) =>
  inSnapshot(db, async (snapshot) => {
    const inSection = (rows, id) => rows.filter(({ sectionId }) => !id || sectionId === id);
    const counted = [];
    for (const [name, count] of Object.entries(FIGURES))
      counted.push([name, await count(snapshot, member, Date.now(), today)]);
    const lastCounts = await lastCountTimes(snapshot, member.orgId);
    const figuresIn = (id) => ({
      ...Object.fromEntries(counted.map(([name, rows]) => [name, sum(inSection(rows, id), "figure")])),
      lastCountAt:
        inSection(lastCounts, id)
          .map(({ finishedAt }) => finishedAt)
          .sort()
          .at(-1) ?? null,
    });

    const stock = inSection(await stockCounts(snapshot, member.orgId), section);
    const itemsOf = (category) =>
      sum(
        stock.filter((row) => row.category === category),
        "items",
      );
    const sections = (await listSections({ db: snapshot }, member)).filter(({ id }) => !section || id === section);
    return {
      ...figuresIn(section),
      byCategory: Object.fromEntries(CATEGORIES.map((category) => [category, itemsOf(category)])),
      sections: sections.map(({ id, name }) => ({ id, name, ...figuresIn(id) })),
      recent: await findTransactions(snapshot, member.orgId, { section, limit: RECENT_TRANSACTIONS }),
    };
  });

export const totalsByDay = async ({ db }, { orgId }, filter) => ({ totals: await dailyTotals(db, orgId, filter) });
