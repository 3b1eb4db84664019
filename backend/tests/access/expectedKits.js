import { v7 as uuid } from "uuid";
import { change } from "../support/changes.js";
import { uploadPhoto } from "./places.js";

const NOT_THERE = [404, 404, 404, 404];
const sectionWork = (ok) => ({ own: [403, ok, ok, ok], other: [403, 403, 403, ok], foreign: NOT_THERE });
const leadWork = (ok) => ({ own: [403, 403, ok, ok], other: [403, 403, 403, ok], foreign: NOT_THERE });

const SOCKET = { nomenclature: "SOCKET", quantity: 2 };

/** A kit that lacks one socket. */
async function kitIn(place) {
  const { id: itemId, serials } = await place.serialized();
  const { body: component } = await place.admin.post(`/items/${itemId}/components`, SOCKET).expect(201);
  const lacking = { itemId, serialId: serials[0].id, componentId: component.id, quantity: 1 };
  await place.admin.post(`/serials/${lacking.serialId}/checks`, { short: [lacking] }).expect(201);
  return lacking;
}

const ofItem = (kind, fields) => async (place) =>
  change(kind, { itemId: (await place.item({ category: "serialized", quantity: 0 })).id, ...fields });

const fill = (source) => async (place) => change("kit.fill", { ...(await kitIn(place)), source });

export const CHANGES = {
  "component.create": {
    route: "POST /items/:itemId/components",
    cases: { "a component": { ...leadWork(201), aim: ofItem("component.create", SOCKET) } },
  },
  "kit.edit": {
    route: "PATCH /items/:itemId/components",
    cases: { "a list": { ...leadWork(204), aim: ofItem("kit.edit", { set: [{ id: uuid(), ...SOCKET }] }) } },
  },
  "kit.check": {
    route: "POST /serials/:serialId/checks",
    cases: {
      "a check": {
        ...sectionWork(201),
        aim: async (place) => change("kit.check", { serialId: (await kitIn(place)).serialId, short: [] }),
      },
    },
  },
  "kit.fill": {
    route: "POST /serials/:serialId/fills",
    cases: {
      "by a find": { ...sectionWork(201), aim: fill("found") },
      "of the caller's own kit, from the stock there": {
        ...leadWork(201),
        foreign: [403, 403, 404, 404],
        aim: async (place, own) => ({ ...(await fill("stock")(own)), fromItemId: (await place.item()).id }),
      },
    },
  },
};

export const ORGANIZATION_ROUTES = {
  "POST /imports/components": {
    ...leadWork(200),
    foreign: [403, 403, 404, 404],
    aim: (place) => place.serialized(),
    call: (caller, { id }) =>
      caller
        .post("/imports/components")
        .field({ itemId: id })
        .attach("file", Buffer.from("Name,Qty\nPIN,1\n"), "kit.csv"),
  },
  "POST /photos (of a component)": {
    ...sectionWork(201),
    aim: kitIn,
    call: (caller, { itemId, componentId }) => uploadPhoto(caller, { itemId, componentId }),
  },
};
