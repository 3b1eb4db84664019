/* global afterAll, expect */
import { randomInt } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { issue, receive } from "../../backend/tests/support/changes.js";
import { changesTransport } from "../../mobile/src/services/changes.js";
import { createClient } from "../../mobile/src/services/client.js";

const WRITERS = 4;
const OPENING_STOCK = 20;
const ALLOWED_FAILURES = [0, 503];

let isOver = false;
afterAll(() => void (isOver = true));

const anyOf = (list) => list[randomInt(list.length)];

/** Repeats `call(client)` on any of the servers until one answers it. Only an outage may stand in its way. */
export function persistently(servers, { token }) {
  const clients = servers.map(({ url }) => createClient({ server: url, getToken: () => token }));
  return async (call) => {
    for (;;) {
      try {
        return await call(anyOf(clients));
      } catch (error) {
        if (isOver || !ALLOWED_FAILURES.includes(error.status)) throw error;
        await pause(20);
      }
    }
  };
}

/**
 * Has writers fight over a unit's scarce stock while a reader follows by pulls. An answered change is never sent
 * again, so one that the server loses stays lost. `finish()` checks the records against the answers.
 */
export async function startLoad(servers, unit) {
  const call = persistently(servers, unit.admin);
  const items = await Promise.all([1, 2, 3].map(() => unit.addItem({ quantity: OPENING_STOCK })));
  const accepted = [];
  const pulled = { transactions: [], items: new Map(), reviews: [] };
  const refusedIds = [];
  let cursor;
  let isRunning = true;
  let resent = 0;

  async function write() {
    const changes = Array.from({ length: randomInt(1, 6) }, () =>
      anyOf([issue, issue, issue, receive, receive])(anyOf(items), randomInt(1, 5)),
    );
    let tries = 0;
    const { results } = await call((client) => (tries++, changesTransport(client).push({ changes })));
    if (tries > 1) resent++;
    expect(results).toHaveLength(changes.length);
    results.forEach(({ status, code }, at) => {
      if (status === 201) return void accepted.push(changes[at]);
      expect(code).toBe("insufficient_stock");
      refusedIds.push(changes[at].clientId);
    });
  }

  async function pull() {
    const page = await call((client) => changesTransport(client).pull({ since: cursor, unanswered: [] }));
    expect(page.reset).toBe(false);
    for (const name of ["transactions", "reviews"]) pulled[name].push(...page[name].map(({ id }) => id));
    for (const item of page.items) pulled.items.set(item.id, item.quantity);
    cursor = page.cursor;
    return page.more;
  }

  async function ledger() {
    const rows = [];
    for (let after = ""; after !== null;) {
      const page = await call((client) => client.get("/transactions", { params: { after, limit: 1000 } }));
      rows.push(...page.transactions);
      after = page.next;
    }
    return rows;
  }

  await pull();
  const openingIds = [...pulled.transactions];
  const repeat = async (step) => {
    while (isRunning) await step();
  };
  const running = Promise.all([pull, ...Array(WRITERS).fill(write)].map(repeat));
  running.catch(() => (isRunning = false));

  return {
    /** Resolves once so many more changes have been answered. */
    async progress(count) {
      const goal = accepted.length + refusedIds.length + count;
      while (accepted.length + refusedIds.length < goal) await Promise.race([running, pause(5)]);
    },

    async finish() {
      isRunning = false;
      await running;
      while (await pull());
      const rows = await ledger();
      const expectedIds = [...openingIds, ...accepted.map(({ clientId }) => clientId)].sort();
      expect(rows.map(({ id }) => id).sort()).toEqual(expectedIds);
      expect(rows.filter(({ balance }) => balance < 0)).toEqual([]);
      expect(pulled.transactions.sort()).toEqual(expectedIds);
      expect(pulled.reviews.sort()).toEqual(refusedIds.sort());
      const stock = new Map(items.map(({ id }) => [id, OPENING_STOCK]));
      for (const { itemId, type, quantity } of accepted) {
        stock.set(itemId, stock.get(itemId) + (type === "issue" ? -quantity : quantity));
      }
      expect(pulled.items).toEqual(stock);
      return `${accepted.length} accepted, ${refusedIds.length} refused, ${resent} batches sent again`;
    },
  };
}
