import { setImmediate as nextTurn } from "node:timers/promises";
import { versionsOf } from "../../database/queries/counter.js";

// The database is asked, so that another process's commits are seen like this one's.
const LOOK_EVERY_MS = 100;
/** Past this many answers a second, an organization's news is gathered, though for no longer than `LONGEST_GAP_MS`. */
const ANSWERS_PER_SECOND = 200;
const LONGEST_GAP_MS = 5000;
const ANSWERS_PER_TURN = 4;

/** Holds pulls until their organization changes. `readPage(orgId, position)` is read once for all who wait at it. */
export function createNews({ db, log, readPage }) {
  const organizations = new Map();
  let [budget, lookedAt] = [0, -Infinity];
  let timer = null;
  let looking = null;
  let isStopped = false;

  async function answer(orgId, holders) {
    const pages = new Map();
    for (const [at, { position, release }] of holders.entries()) {
      if (!pages.has(position.version)) pages.set(position.version, await readPage(orgId, position));
      release(pages.get(position.version));
      // Writes get their turn in between.
      if (at % ANSWERS_PER_TURN === 0) await nextTurn();
    }
  }

  async function look() {
    const now = performance.now();
    budget = Math.min(budget + ((now - lookedAt) / 1000) * ANSWERS_PER_SECOND, ANSWERS_PER_SECOND);
    lookedAt = now;
    for (const [orgId, { holders, answeredAt }] of organizations) {
      if (!holders.size && now - answeredAt > LONGEST_GAP_MS) organizations.delete(orgId);
    }
    const versions = await versionsOf(db, [...organizations.keys()]);
    for (const [orgId, organization] of [...organizations].sort(([, a], [, b]) => a.answeredAt - b.answeredAt)) {
      if (budget <= 0 && now - organization.answeredAt < LONGEST_GAP_MS) break;
      const behind = [...organization.holders].filter(({ position }) => position.version !== versions.get(orgId));
      if (!behind.length) continue;
      budget = Math.max(budget - behind.length, -ANSWERS_PER_SECOND);
      organization.answeredAt = performance.now();
      await answer(orgId, behind);
    }
  }

  function releaseAll() {
    for (const { holders } of organizations.values()) for (const { release } of holders) release(null);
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
      if (!organizations.has(orgId)) organizations.set(orgId, { holders: new Set(), answeredAt: -LONGEST_GAP_MS });
      const { holders } = organizations.get(orgId);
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
