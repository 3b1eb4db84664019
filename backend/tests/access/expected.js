/**
 * Every route and every kind of change, with the answer that each caller must get. Nothing here is derived from the
 * code's own table of rights.
 *
 * An answer lists four statuses: viewer, maintainer, lead, admin. `own` aims at the callers' section, `other` at another
 * section, and `foreign` at another organization's ids. `aim(place)` makes the target, and `call` sends the request.
 */
import { v7 as uuid } from "uuid";
import { endOfJob, syncAs } from "../support/catalog.js";
import { adjust, change, issue, receive, turnIn } from "../support/changes.js";
import { PASSWORD } from "../support/unit.js";
import { uploadPhoto } from "./places.js";

const NOT_THERE = [404, 404, 404, 404];

const everyMember = { own: [200, 200, 200, 200], other: [200, 200, 200, 200], foreign: NOT_THERE };
/** A list that is filtered by another organization's id is empty. */
const everyMembersList = { ...everyMember, foreign: [200, 200, 200, 200] };
const sectionWork = (ok) => ({ own: [403, ok, ok, ok], other: [403, 403, 403, ok], foreign: NOT_THERE });
const leadWork = (ok) => ({ own: [403, 403, ok, ok], other: [403, 403, 403, ok], foreign: NOT_THERE });
const adminWork = (ok) => ({ own: [403, 403, 403, ok], other: [403, 403, 403, ok], foreign: [403, 403, 403, 404] });
/** For a call that names no id. */
const adminsAlone = (ok) => ({ own: [403, 403, 403, ok] });

const ofItem = (make) => async (place) => make(await place.item());
const ofSerial = (make) => async (place) => {
  const item = await place.serialized();
  return make(item, item.serials[0]);
};
const newItem = { nomenclature: "BOLT,MACHINE", category: "bench_stock", unitOfIssue: "EA" };

/** Each is sent by its own route and in a batch. */
export const CHANGES = {
  transaction: {
    route: "POST /transactions",
    cases: {
      issue: { ...sectionWork(201), aim: ofItem((item) => issue(item, 1)) },
      "turn-in": { ...sectionWork(201), aim: ofItem((item) => turnIn(item, 1)) },
      "issue of a serial": { ...sectionWork(201), aim: ofSerial(issue) },
      receipt: { ...leadWork(201), aim: ofItem((item) => receive(item, 1)) },
      adjustment: { ...leadWork(201), aim: ofItem((item) => adjust(item, -1)) },
      "resend of someone else's refused issue": {
        ...leadWork(201),
        aim: (place) => place.review().then(({ id, itemId }) => issue({ id: itemId }, 1, { replaces: id })),
      },
    },
  },
  "item.create": {
    route: "POST /items",
    cases: { item: { ...leadWork(201), aim: ({ sectionId }) => change("item.create", { sectionId, ...newItem }) } },
  },
  "item.update": {
    route: "PATCH /items/:itemId",
    cases: {
      notes: {
        ...sectionWork(200),
        aim: ofItem(({ id }) => change("item.update", { itemId: id, notes: "Top shelf" })),
      },
      "notes with a minimum": {
        ...leadWork(200),
        aim: ofItem(({ id }) => change("item.update", { itemId: id, notes: "Top shelf", minLevel: 2 })),
      },
      "move out of the callers' section": {
        own: [403, 403, 200, 200],
        other: [403, 403, 403, 200],
        foreign: [403, 403, 404, 404],
        aim: async ({ sectionId }, own) => change("item.update", { itemId: (await own.item()).id, sectionId }),
      },
      "move into the callers' section": {
        ...leadWork(200),
        aim: async (place, { sectionId }) => change("item.update", { itemId: (await place.item()).id, sectionId }),
      },
    },
  },
  "item.delete": {
    route: "DELETE /items/:itemId",
    cases: { item: { ...leadWork(204), aim: ofItem(({ id }) => change("item.delete", { itemId: id })) } },
  },
  "serial.create": {
    route: "POST /items/:itemId/serials",
    cases: {
      serial: {
        ...leadWork(201),
        aim: ofSerial(({ id }) => change("serial.create", { itemId: id, serialNumber: "S2" })),
      },
    },
  },
  "serial.update": {
    route: "PATCH /serials/:serialId",
    cases: {
      notes: {
        ...leadWork(200),
        aim: ofSerial((_, { id }) => change("serial.update", { serialId: id, notes: "Dented" })),
      },
    },
  },
  "photo.delete": {
    route: "DELETE /photos/:photoId",
    cases: {
      photo: { ...leadWork(204), aim: async (place) => change("photo.delete", { photoId: (await place.photo()).id }) },
    },
  },
  "review.dismiss": {
    route: "POST /reviews/:reviewId/dismiss",
    cases: {
      "refused issue": {
        ...leadWork(204),
        aim: async (place) => change("review.dismiss", { reviewId: (await place.review()).id, note: "Never left" }),
      },
    },
  },
};

const reading = (address) => ({ own: [200, 200, 200, 200], call: (caller) => caller.get(address) });
const ofSection = (address) => ({
  ...everyMembersList,
  aim: (place) => place.item(),
  call: (caller, { sectionId }) => caller.get(`${address}?section=${sectionId}`),
});
const importing = (commit) => ({
  ...leadWork(200),
  foreign: [403, 403, 404, 404],
  call: (caller, { sectionId }) =>
    caller
      .post("/imports/items")
      .field({ sectionId, commit })
      .attach("file", Buffer.from(`Nomenclature,UI,Qty\nPIN ${uuid()},EA,1\n`), "sheet.csv"),
});
const noJobRunning = ({ admin }) =>
  endOfJob(async () => (await admin.get("/niin/sync")).body.job ?? { status: "done" });

/** The routes that take an organization's token, apart from those of single changes. */
export const ORGANIZATION_ROUTES = {
  "GET /changes": {
    ...everyMembersList,
    aim: (place) => place.review(),
    call: (caller, { id }) => caller.get(`/changes?unanswered=${id}`),
  },
  "POST /changes/pull": {
    ...everyMembersList,
    aim: (place) => place.review(),
    call: (caller, { id }) => caller.post("/changes/pull", { unanswered: [id] }),
  },
  "POST /changes": { own: [200, 200, 200, 200], call: (caller) => caller.post("/changes", { changes: [] }) },
  "GET /items": ofSection("/items"),
  "GET /items/:id": {
    ...everyMember,
    aim: (place) => place.item(),
    call: (caller, { id }) => caller.get(`/items/${id}`),
  },
  "GET /transactions": ofSection("/transactions"),
  "GET /transactions.csv": ofSection("/transactions.csv"),
  "GET /summary": ofSection("/summary"),
  "GET /reviews": reading("/reviews"),
  "GET /signed-out": reading("/signed-out"),

  "GET /photos/:id": {
    ...everyMember,
    aim: (place) => place.photo(),
    call: (caller, { id }) => caller.get(`/photos/${id}`),
  },
  "POST /photos": {
    ...sectionWork(201),
    aim: (place) => place.item(),
    call: (caller, { id }) => uploadPhoto(caller, { itemId: id }),
  },
  "POST /photos (of a transaction)": {
    ...sectionWork(201),
    aim: (place) => place.transaction(),
    call: (caller, { id }) => uploadPhoto(caller, { transactionId: id }),
  },

  "POST /imports/items": importing(true),
  "POST /imports/items (a preview)": importing(false),

  "GET /orgs/:id": { ...everyMember, call: (caller, { orgId }) => caller.get(`/orgs/${orgId}`) },
  "POST /orgs/:id/joincode/regenerate": {
    ...adminWork(200),
    call: (caller, { orgId }) => caller.post(`/orgs/${orgId}/joincode/regenerate`),
  },
  "GET /members": reading("/members"),
  "GET /members/events": { ...adminsAlone(200), call: (caller) => caller.get("/members/events") },
  "PATCH /members/:id": {
    ...adminWork(200),
    aim: (place) => place.member,
    call: (caller, { id }) => caller.patch(`/members/${id}`, { role: "lead" }),
  },
  "PATCH /members/:id (to assign a section)": {
    ...adminWork(200),
    aim: ({ sectionId }, { member }) => ({ sectionId, member }),
    call: (caller, { sectionId, member }) => caller.patch(`/members/${member.id}`, { sectionIds: [sectionId] }),
  },
  "GET /sections": reading("/sections"),
  "GET /sections/search": reading("/sections/search?q=PART"),
  "POST /sections": { ...adminsAlone(201), call: (caller) => caller.post("/sections", { name: uuid() }) },
  "PATCH /sections/:id": {
    ...adminWork(200),
    call: (caller, { sectionId }) => caller.patch(`/sections/${sectionId}`, { name: uuid() }),
  },
  "DELETE /sections/:id": {
    ...adminWork(204),
    aim: (place) => place.emptySection(),
    call: (caller, { id }) => caller.delete(`/sections/${id}`),
  },

  // All organizations share the catalog and its jobs.
  "GET /niin": reading("/niin"),
  "GET /niin/search": reading("/niin/search?q=PART"),
  "GET /niin/sync": reading("/niin/sync"),
  "POST /niin/sync": { ...adminsAlone(202), aim: noJobRunning, call: (caller) => caller.post("/niin/sync") },
  "GET /niin/sync/:id": {
    ...everyMembersList,
    aim: (place) => noJobRunning(place).then(() => syncAs(place.admin)),
    call: (caller, { id }) => caller.get(`/niin/sync/${id}`),
  },
};

/** What everyone who is no active member gets from every route above. */
export const OUTSIDERS_GET = {
  pending: "403 not_a_member",
  removed: "403 not_a_member",
  noOrganization: "403 not_a_member",
  unverified: "403 unverified",
  signedOut: "401 signed_out",
  anonymous: "401 signed_out",
};

const anyone = (status) => ({ others: status });
const withSession = (ok) => ({ signedOut: 401, anonymous: 401, others: ok });
const onceVerified = (ok) => ({ ...withSession(ok), unverified: 403 });
const newAddress = () => `${uuid()}@test.example`;

/** The routes that need no organization. `call` also gets the callers' unit and another. */
export const ACCOUNT_ROUTES = {
  "GET /health": { answers: anyone(204), call: (caller) => caller.get("/health") },
  "GET /setup": { answers: withSession(200), call: (caller) => caller.get("/setup") },
  "POST /auth/signup": {
    answers: anyone(201),
    call: (caller) => caller.post("/auth/signup", { email: newAddress(), password: PASSWORD }),
  },
  "POST /auth/signin": {
    answers: anyone(200),
    call: (caller, { admin }) => caller.post("/auth/signin", { email: admin.user.email, password: PASSWORD }),
  },
  "POST /auth/verify": { answers: anyone(422), call: (caller) => caller.post("/auth/verify", { token: "unsent" }) },
  "POST /auth/password/forgot": {
    answers: anyone(204),
    call: (caller) => caller.post("/auth/password/forgot", { email: newAddress() }),
  },
  "POST /auth/password/reset": {
    answers: anyone(422),
    call: (caller) => caller.post("/auth/password/reset", { token: "unsent", password: PASSWORD }),
  },
  "GET /auth/status": { answers: withSession(200), call: (caller) => caller.get("/auth/status") },
  "POST /auth/verify/resend": { answers: withSession(204), call: (caller) => caller.post("/auth/verify/resend") },
  "POST /auth/signout": { answers: withSession(204), call: (caller) => caller.post("/auth/signout") },
  "POST /auth/org": {
    answers: { ...onceVerified(200), pending: 403, removed: 403 },
    call: (caller, { organization }) => caller.post("/auth/org", { orgId: organization.id }),
  },
  "POST /auth/org (another organization's)": {
    answers: onceVerified(403),
    call: (caller, _, { organization }) => caller.post("/auth/org", { orgId: organization.id }),
  },
  "POST /orgs": {
    answers: onceVerified(201),
    call: (caller) => caller.post("/orgs", { name: "Test unit", unitCode: "TEST" }),
  },
  "POST /orgs/join": {
    answers: onceVerified(201),
    call: (caller, _, { organization }) => caller.post("/orgs/join", { joinCode: organization.joinCode }),
  },
};
