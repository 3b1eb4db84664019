import { setImmediate as nextTurn, setTimeout as pause } from "node:timers/promises";
import { versionsOf } from "../../database/queries/counter.js";

// The database is asked, so that another process's commits are seen like this one's.
const LOOK_EVERY_MS = 100;
// Whoever is answered asks again at once, and writes need time too. So with many phones, news is gathered for longer.
const REST_PER_MS_OF_ANSWERS = 1;
const ANSWERS_PER_TURN = 4;

/** Holds pulls until their organization changes. `readNews(orgId, position, earlier)` gives a position's page. */
export function createNews({ db, log, readNews }) {
  const organizations = new Map();
  let timer = null;
  let looking = null;
  let isStopped = false;

  /** All are brought to one version, whatever is written meanwhile, so that they share their next page too. */
  async function answer(orgId, holders) {
    let [page, after] = [];
    holders.sort((one, other) => one.position.version - other.position.version);
    for (const [at, { position, release }] of holders.entries()) {
      if (position.version !== after) page = await readNews(orgId, position, page);
      after = position.version;
      release(page);
      // Writes get their turn in between.
      if (at % ANSWERS_PER_TURN === 0) await nextTurn();
    }
  }

  async function look() {
    for (const [orgId, holders] of organizations) if (!holders.size) organizations.delete(orgId);
    for (const [orgId, version] of await versionsOf(db, [...organizations.keys()])) {
      const behind = [...organizations.get(orgId)].filter(({ position }) => position.version !== version);
      if (!behind.length) continue;
      const began = performance.now();
      await answer(orgId, behind);
      await pause((performance.now() - began) * REST_PER_MS_OF_ANSWERS);
    }
  }

  function releaseAll() {
    for (const holders of organizations.values()) for (const { release } of holders) release(null);
  }

  function lookSoon() {
    timer ??= setTimeout(async () => {
      looking = look().catch((error) => {
        log.warn({ err: error }, "held pulls could not be served");
        releaseAll();
      });
      await looking;
      timer = null;
      if (organizations.size && !isStopped) lookSoon();
    }, LOOK_EVERY_MS).unref();
  }

  return {
    /** Gives `{page, release}`. `page` resolves to the news after a position, or to null after `waitMs` or `release()`. */
    hold(orgId, position, waitMs) {
      if (!organizations.has(orgId)) organizations.set(orgId, new Set());
      const holders = organizations.get(orgId);
      const holder = { position };
      const page = new Promise((resolve) => {
        const deadline = setTimeout(() => holder.release(), isStopped ? 0 : waitMs);
        holder.release = (news = null) => {
          clearTimeout(deadline);
          holders.delete(holder);
          resolve(news);
        };
      });
      holders.add(holder);
      if (!isStopped) lookSoon();
      return { page, release: () => holder.release() };
    },

    /** Answers everyone now, and holds no more. */
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      releaseAll();
      await looking;
    },
  };
}
