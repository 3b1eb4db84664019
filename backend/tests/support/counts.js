import { change } from "./changes.js";

export const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

/** Starts a count of section `a`, and gives its calls. Each is the maintainer's, but for posting, unless it says `by`. */
export async function startCount(unit, fields) {
  const send = (route, { by = unit.maintainer, ...more } = {}) => by.post(route, change(undefined, more));
  const count = (await send("/counts", { sectionId: unit.sections.a.id, ...fields }).expect(201)).body;
  const route = `/counts/${count.id}`;
  return {
    ...count,
    line: ({ id }, counted, more) => send(`${route}/lines`, { itemId: id, counted, ...more }),
    bin: (lines, more) => send(`${route}/bins`, { lines, ...more }),
    finish: (more) => send(`${route}/finish`, more),
    post: (more) => send(`${route}/post`, { by: unit.lead, note: "Monthly count", ...more }),
    read: async () => (await unit.viewer.get(route).expect(200)).body,
  };
}

export async function finishAndPost(count) {
  await count.finish().expect(200);
  await count.post().expect(200);
}
