import { setTimeout as pause } from "node:timers/promises";
import { versionsOf } from "../../database/queries/counter.js";

// The database is asked, so that another process's commits are seen like this one's.
const LOOK_EVERY_MS = 100;
const ANSWERS_AT_ONCE = 16;
const MOST_TRIES_FOR_IDLE = 10;

/** News takes the time that requests leave. A server that is never idle still sends some. */
async function untilIdle() {
  const before = performance.nodeTiming.idleTime;
  for (let tries = 0; performance.nodeTiming.idleTime === before && tries < MOST_TRIES_FOR_IDLE; tries++)
    await pause(1);
}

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
      if ((at + 1) % ANSWERS_AT_ONCE === 0) await untilIdle();
    }
  }

  async function look() {
    for (const [orgId, holders] of organizations) if (!holders.size) organizations.delete(orgId);
    for (const [orgId, version] of await versionsOf(db, [...organizations.keys()])) {
      const behind = [...organizations.get(orgId)].filter(({ position }) => position.version !== version);
      await answer(orgId, behind);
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
