import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { issue, turnIn } from "../../../../backend/tests/support/changes.js";
import { jpeg } from "../../../../backend/tests/support/images.js";
import { shareDevice } from "../../../../backend/tests/support/sharedDevice.js";
import { createSwitchboard } from "../../../../backend/tests/support/switchboard.js";
import { apiAs, newUnit } from "../../../../backend/tests/support/unit.js";
import { memoryStorage, openPhone, openTablet } from "../../../../simulation/phone.js";
import { memoryFolders, openPhotoQueue } from "../../../../simulation/photoQueue.js";
import { createLocalLock } from "../../platform/localLock.js";
import { returnWork } from "../carryOver.js";

const backend = backendForFile();

/** A shared device with the unit's lead and two maintainers, which has pulled ten hammers. */
async function openWindow({ storage = memoryStorage() } = {}) {
  const unit = await newUnit(backend);
  const shared = await shareDevice(backend, unit.lead);
  const clerks = [shared.lead, await shared.add(unit.maintainer), await shared.add(await unit.enroll("maintainer"))];
  const line = createSwitchboard();
  const tablet = openTablet({ server: backend.url, clerks, adapter: line.adapter, storage });
  const openFolder = memoryFolders();
  const photos = openPhotoQueue(tablet, { openFolder });
  const hammer = await unit.addItem({ nomenclature: "HAMMER,HAND", category: "tool", quantity: 10 });
  await tablet.syncOnce();
  const seenBy = ({ member }) => (tablet.actAs(member), tablet.view());
  async function confirm(clerk, change, { withPhoto } = {}) {
    seenBy(clerk);
    const drafts = withPhoto ? [await photos.addDraft(await jpeg())] : [];
    await photos.confirm(drafts, { itemId: hammer.id, transactionId: change.clientId }, () => tablet.submit(change));
    return change;
  }
  const signInAgain = async (clerk) => Object.assign(clerk, await shared.add(clerk));
  const ledger = async () => (await unit.ledgerOf(hammer)).sort((one, other) => one.version - other.version).slice(1);
  const device = { storage, openFolder, lock: createLocalLock() };
  return { unit, shared, clerks, line, tablet, photos, hammer, device, seenBy, confirm, signInAgain, ledger };
}

const idsAndAuthors = (lines) => lines.map(({ id, userId }) => [id, userId]);
const madeBy = (...pairs) => pairs.map(([change, clerk]) => [change.clientId, clerk.user.id]);
const remove = (unit, { member }) => unit.admin.patch(`/members/${member.id}`, { status: "removed" }).expect(200);

test("the next clerk sees the last one's unsent issue, and all is sent in order as its authors while it is locked", async () => {
  const { unit, clerks, tablet, photos, hammer, seenBy, confirm, ledger } = await openWindow();
  const [lead, first, second] = clerks;
  const lent = await confirm(first, issue(hammer, 1), { withPhoto: true });
  expect([seenBy(second).item(hammer.id).quantity, tablet.view().pending.length]).toEqual([9, 1]);
  const back = await confirm(second, turnIn(hammer, 1, { loanId: lent.clientId }));
  const again = await confirm(lead, issue(hammer, 2));

  tablet.actAs();
  await expect(tablet.submit(issue(hammer, 1))).rejects.toMatchObject({ code: "forbidden" });
  await tablet.syncOnce();
  await photos.uploadOnce();
  expect(idsAndAuthors(await ledger())).toEqual(madeBy([lent, first], [back, second], [again, lead]));
  expect((await unit.admin.get("/changes")).body.photos).toMatchObject([{ createdBy: first.user.id }]);
});

test("a change is its author's though the next clerk steps up while it is being stored", async () => {
  const { clerks, tablet, hammer, seenBy, ledger } = await openWindow();
  const lent = issue(hammer, 1);
  seenBy(clerks[1]);
  const saving = tablet.submit(lent);
  seenBy(clerks[0]);
  await saving;
  await tablet.syncOnce();
  expect(idsAndAuthors(await ledger())).toEqual(madeBy([lent, clerks[1]]));
});

test("a clerk whose session has ended holds up nobody, and their change and photo go when they are back", async () => {
  const { unit, clerks, tablet, photos, hammer, confirm, signInAgain, ledger } = await openWindow();
  const [, first, second] = clerks;
  const left = await confirm(first, issue(hammer, 1), { withPhoto: true });
  const later = await confirm(second, issue(hammer, 2), { withPhoto: true });
  await first.post("/auth/signout").expect(204);
  await tablet.syncOnce();
  await photos.uploadOnce();
  expect(idsAndAuthors(await ledger())).toEqual(madeBy([later, second]));
  expect([tablet.view().item(hammer.id).quantity, tablet.view().pending]).toMatchObject([7, [{ isLeft: true }]]);

  await signInAgain(first);
  await tablet.syncOnce();
  await photos.uploadOnce();
  expect(idsAndAuthors(await ledger())).toEqual(madeBy([later, second], [left, first]));
  const uploaders = (await unit.admin.get("/changes")).body.photos.map(({ createdBy }) => createdBy);
  expect(uploaders).toEqual([second.user.id, first.user.id]);
});

test("a turn-in of a loan that an absent clerk left unsent waits in review, and can be resent once they are back", async () => {
  const { unit, clerks, tablet, hammer, confirm, signInAgain } = await openWindow();
  const [, first, second] = clerks;
  const lent = await confirm(first, issue(hammer, 1));
  const back = await confirm(second, turnIn(hammer, 1, { loanId: lent.clientId }));
  await first.post("/auth/signout").expect(204);
  await tablet.syncOnce();
  expect(tablet.view().reviews()).toMatchObject([{ id: back.clientId }]);

  await signInAgain(first);
  await confirm(second, turnIn(hammer, 1, { loanId: lent.clientId, replaces: back.clientId }));
  await tablet.syncOnce();
  expect([await unit.readItem(hammer), tablet.view().reviews()]).toMatchObject([{ quantity: 10, quantityOut: 0 }, []]);
});

test("only a lead sends a removed clerk's changes to review, where they are that clerk's and are not applied", async () => {
  const { unit, clerks, tablet, hammer, seenBy, confirm, ledger } = await openWindow();
  const [lead, first, second] = clerks;
  const left = await confirm(first, issue(hammer, 1));
  await remove(unit, first);
  await tablet.syncOnce();

  seenBy(second);
  await expect(tablet.sendLeftToReview(first.user.id)).rejects.toMatchObject({ code: "forbidden" });
  const batch = { leftBy: first.user.id, changes: [left] };
  for (const other of [second, unit.admin]) await other.post("/changes", batch).expect(403);

  seenBy(lead);
  await tablet.sendLeftToReview(first.user.id);
  await tablet.syncOnce();
  expect([await ledger(), tablet.view().pending]).toEqual([[], []]);
  expect(tablet.view().reviews()).toMatchObject([
    { id: left.clientId, userId: first.user.id, message: expect.stringContaining("Test lead sent it") },
  ]);
});

test("a change whose answer was lost counts once, though its author is removed before it is asked about", async () => {
  const { unit, clerks, line, tablet, hammer, confirm } = await openWindow();
  await confirm(clerks[1], issue(hammer, 1));
  line.loseNextReply("POST /changes");
  line.forceNext(503, { route: "POST /changes/pull" });
  await expect(tablet.syncOnce()).rejects.toBeDefined();
  await remove(unit, clerks[1]);
  await tablet.syncOnce();
  expect([tablet.view().item(hammer.id).quantity, tablet.view().pending]).toEqual([9, []]);
});

test("a review and its photo are shown to their author and a lead, and a new clerk's earlier reviews arrive", async () => {
  const { unit, shared, clerks, tablet, photos, hammer, seenBy, confirm } = await openWindow();
  const [lead, first, second] = clerks;
  const newcomer = await unit.enroll("maintainer");
  const earlier = issue(hammer, 99);
  await newcomer.post("/transactions", earlier).expect(409);
  const elsewhere = issue(await unit.addItem({ sectionId: unit.sections.b.id }), 1);
  await unit.admin.post("/transactions", elsewhere).expect(409);
  const refused = await confirm(first, issue(hammer, 10), { withPhoto: true });
  await unit.admin.post("/transactions", issue(hammer, 1)).expect(201);
  await tablet.syncOnce();

  function shownTo(clerk) {
    const view = seenBy(clerk);
    return [view.all("reviews").length, !!view.review(refused.clientId), photos.shown().length];
  }
  expect([first, second, lead].map(shownTo)).toEqual([
    [1, true, 1],
    [0, false, 0],
    [2, true, 1],
  ]);
  expect(tablet.view().state.review(elsewhere.clientId)).toBeUndefined();

  clerks.push(await shared.add(unit.admin));
  await tablet.syncOnce();
  expect(seenBy(clerks[3]).reviews()).toHaveLength(3);
  expect(tablet.view().actor.role).toBe("lead");
});

test("Admin lists a device, and ending it loses nothing", async () => {
  const { unit, shared, clerks, tablet, hammer, confirm, signInAgain, ledger } = await openWindow();
  const [lead, first] = clerks;
  const [listed] = (await unit.admin.get("/devices").expect(200)).body.devices;
  expect(listed).toMatchObject({ id: shared.id, name: "Test tablet" });
  expect(listed.clerks.map(({ userId }) => userId).sort()).toEqual(clerks.map(({ user }) => user.id).sort());
  expect(Date.now() - Date.parse(listed.syncedAt)).toBeLessThan(60_000);

  const lent = await confirm(first, issue(hammer, 1));
  for (let times = 0; times < 2; times++) await unit.admin.delete(`/devices/${shared.id}`).expect(204);
  await expect(tablet.syncOnce()).rejects.toMatchObject({ status: 401 });
  expect(clerks.map(({ token }) => token)).toEqual([null, null, null]);
  expect((await unit.admin.get("/devices")).body.devices).toEqual([]);

  await shared.ask(first).expect(403);
  for (const clerk of [lead, first]) await signInAgain(clerk);
  await tablet.syncOnce();
  expect(idsAndAuthors(await ledger())).toEqual(madeBy([lent, first]));
});

test("a shared token needs no device, and an admin's is journalled as a lead of every section", async () => {
  const unit = await newUnit(backend);
  const orgId = unit.organization.id;
  const { body } = await apiAs(backend, unit.admin.accountToken).post("/auth/org", { orgId, shared: true }).expect(200);
  const clerk = apiAs(backend, body.token);
  const added = (await unit.admin.post("/sections", { name: "Added since" }).expect(201)).body;
  await clerk.post("/transactions", issue(await unit.addItem({ sectionId: added.id, quantity: 1 }), 1)).expect(201);
  const entries = backend.services.db.selectFrom("journal").select("body").where("orgId", "=", orgId);
  const [{ actor }] = JSON.parse((await entries.orderBy("firstVersion", "desc").executeTakeFirst()).body).changes;
  expect([actor.role, actor.sectionIds.length]).toEqual(["lead", 3]);
  expect((await clerk.get(`/orgs/${orgId}`).expect(200)).body.joinCode).toBeUndefined();
});

test("when sharing stops, each change and photo goes to its own author's queue, wherever a crash cuts that short", async () => {
  let writesLeft = Infinity;
  const storage = memoryStorage(new Map(), () => writesLeft-- || Promise.reject(new Error("Crash")));
  const { unit, clerks, hammer, device, confirm, ledger } = await openWindow({ storage });
  const ofMaintainer = await confirm(clerks[1], issue(hammer, 1), { withPhoto: true });
  const ofLead = await confirm(clerks[0], issue(hammer, 2));
  for (let allowed = 0, isDone = false; !isDone; allowed++) {
    writesLeft = allowed;
    isDone = await returnWork(device, unit.lead).catch(() => false);
  }
  writesLeft = Infinity;
  expect([...storage.values.keys()].filter((key) => key.includes("/shared/"))).toEqual([]);

  for (const person of [unit.lead, unit.maintainer]) {
    const phone = openPhone({ server: backend.url, person, storage });
    await phone.syncOnce();
    await openPhotoQueue(phone, { openFolder: device.openFolder }).uploadOnce();
  }
  expect(idsAndAuthors(await ledger())).toEqual(madeBy([ofLead, unit.lead], [ofMaintainer, unit.maintainer]));
  expect((await unit.admin.get("/changes")).body.photos).toMatchObject([{ createdBy: unit.maintainer.user.id }]);
});
