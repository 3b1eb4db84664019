import { change } from "../support/changes.js";

const COUNTERS = { own: [403, 201, 201, 201], other: [403, 403, 403, 201], foreign: [404, 404, 404, 404] };
const LEADS = { ...COUNTERS, own: [403, 403, 201, 201] };
const READERS = { own: [200, 200, 200, 200], other: [200, 200, 200, 200] };

/** One case, whose callers with the right get `status`. */
function answering(route, callers, status, aim) {
  const answers = Object.entries(callers).map(([place, codes]) => [
    place,
    codes.map((code) => (code === 201 ? status : code)),
  ]);
  return { route, cases: { "in a section": { ...Object.fromEntries(answers), aim } } };
}

const made = async ({ admin }, route, fields) => (await admin.post(route, change(undefined, fields))).body;

/** A count with one line, which is short by one. */
async function countIn(place) {
  const [{ id: countId }, { id: itemId }] = [
    await made(place, "/counts", { sectionId: place.sectionId }),
    await place.item(),
  ];
  await made(place, `/counts/${countId}/lines`, { itemId, counted: 9 });
  return { countId, itemId };
}

async function finishedIn(place) {
  const { countId } = await countIn(place);
  await made(place, `/counts/${countId}/finish`);
  return countId;
}

export const CHANGES = {
  "count.start": answering("POST /counts", COUNTERS, 201, ({ sectionId }) => change("count.start", { sectionId })),
  "count.line": answering("POST /counts/:countId/lines", COUNTERS, 201, async (place) =>
    change("count.line", { ...(await countIn(place)), counted: 10 }),
  ),
  "count.bin": answering("POST /counts/:countId/bins", COUNTERS, 204, async (place) => {
    const { countId, itemId } = await countIn(place);
    return change("count.bin", { countId, lines: [{ itemId, counted: 10 }] });
  }),
  "count.finish": answering("POST /counts/:countId/finish", COUNTERS, 200, async (place) =>
    change("count.finish", { countId: (await made(place, "/counts", { sectionId: place.sectionId })).id }),
  ),
  "count.post": answering("POST /counts/:countId/post", LEADS, 200, async (place) =>
    change("count.post", { countId: await finishedIn(place), note: "Monthly count" }),
  ),
  "order.create": answering("POST /orders", LEADS, 201, async (place) =>
    change("order.create", { itemId: (await place.item()).id, quantity: 5 }),
  ),
  "order.cancel": answering("POST /orders/:orderId/cancel", LEADS, 200, async (place) =>
    change("order.cancel", {
      orderId: (await made(place, "/orders", { itemId: (await place.item()).id, quantity: 5 })).id,
    }),
  ),
};

const listOfSection = (route, fill) => ({
  ...READERS,
  foreign: [200, 200, 200, 200],
  aim: async (place) => (await fill(place)) && place,
  call: (caller, { sectionId }) => caller.get(`${route}?section=${sectionId}`),
});

export const ORGANIZATION_ROUTES = {
  "GET /counts": listOfSection("/counts", finishedIn),
  "GET /reorder": listOfSection("/reorder", (place) => place.item({ minLevel: 20 })),
  "GET /counts/:id": {
    ...READERS,
    foreign: COUNTERS.foreign,
    aim: countIn,
    call: (caller, { countId }) => caller.get(`/counts/${countId}`),
  },
};
