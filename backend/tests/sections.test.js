import { giveEveryOrganizationASection } from "../database/migrations/009-accounts-and-photos.js";
import { backendForFile } from "./support/backend.js";
import { editMember, historyOf, read } from "./support/members.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, admin;

beforeEach(async () => {
  unit = await newUnit(backend);
  ({ admin } = unit);
});

describe("sections", () => {
  test("names are unique without regard to case or spacing, also when sent at once", async () => {
    const answers = await Promise.all(["Wheel shop", " WHEEL  SHOP"].map((name) => admin.post("/sections", { name })));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 422]);
    await admin.patch(`/sections/${unit.sections.b.id}`, { name: "wheel shop" }).expect(422);
    await admin.patch(`/sections/${unit.sections.b.id}`, { name: "SECTION B" }).expect(200);
    await admin.post("/sections", { name: "  " }).expect(422);
  });

  test("one with live items cannot be deleted, and the log keeps the name that it had", async () => {
    const { id } = unit.sections.b;
    const item = await unit.addItem({ sectionId: id, quantity: 1 });
    await admin.patch(`/sections/${id}`, { name: "Renamed" }).expect(200);
    expect((await admin.delete(`/sections/${id}`).expect(409)).body.code).toBe("section_in_use");
    await admin.delete(`/items/${item.id}`).expect(204);
    await admin.delete(`/sections/${id}`).expect(204);
    await admin.delete(`/sections/${id}`).expect(404);
    expect(await unit.ledgerOf(item)).toMatchObject([
      { type: "adjust", sectionName: "Renamed" },
      { type: "receive", sectionName: "Section B" },
    ]);
    await admin.post("/sections", { name: "Renamed" }).expect(201);
  });

  test("the last one stays, also when the last two are deleted at once", async () => {
    const answers = await Promise.all(Object.values(unit.sections).map(({ id }) => admin.delete(`/sections/${id}`)));
    expect(answers.map(({ body }) => body.code).sort()).toEqual(["last_section", undefined]);
    expect((await read(admin, "/sections")).sections).toHaveLength(1);
  });

  test("the upgrade gives one to an organization that had deleted its last", async () => {
    const { db } = backend.services;
    const { cursor } = await read(admin, "/changes");
    await db.updateTable("sections").set({ deletedAt: 1 }).where("orgId", "=", unit.organization.id).execute();
    await giveEveryOrganizationASection(db);
    await giveEveryOrganizationASection(db);
    expect((await read(admin, `/changes?since=${cursor}`)).sections).toMatchObject([{ name: "Main", deletedAt: null }]);
  });

  test("a search groups live matches by section, and says when it left some out", async () => {
    const sectionId = unit.sections.b.id;
    await unit.addItem({ nomenclature: "BELT,V", sectionId, quantity: 14, location: "G-11" });
    await unit.addItem({ nomenclature: "BELT,FLAT", sectionId });
    await unit.addItem({ nomenclature: "BELT,V" });
    await unit.addItem({ nomenclature: "BOLT" });
    await admin.delete(`/items/${(await unit.addItem({ nomenclature: "BELT,WORN" })).id}`).expect(204);
    expect(await read(unit.viewer, "/sections/search?q=belt&limit=3")).toMatchObject({
      sections: [
        { name: "Main", items: [{ nomenclature: "BELT,V" }] },
        { name: "Section B", items: [{ nomenclature: "BELT,FLAT" }, { quantity: 14, location: "G-11" }] },
      ],
      more: false,
    });
    expect(await read(unit.viewer, "/sections/search?q=belt&limit=2")).toMatchObject({
      sections: [{ id: sectionId }],
      more: true,
    });
  });

  test("a deletion and a new item at once never leave an item with no section", async () => {
    const sectionId = unit.sections.b.id;
    const item = { sectionId, nomenclature: "BOLT", category: "other", unitOfIssue: "EA" };
    const answers = await Promise.all([admin.delete(`/sections/${sectionId}`), admin.post("/items", item)]);
    expect(["204,404", "409,201"]).toContain(answers.map(({ status }) => status).join());
  });

  test("a deleted section is taken from each of its members, on the record and by their next pull", async () => {
    const { a, b } = unit.sections;
    await editMember(admin, unit.lead.member, { sectionIds: [a.id, b.id] }).expect(200);
    await editMember(admin, unit.viewer.member, { status: "removed" }).expect(200);
    const { cursor } = await read(unit.lead, "/changes");
    await admin.delete(`/sections/${a.id}`).expect(204);
    const pulled = await read(unit.lead, `/changes?since=${cursor}`);
    expect(pulled.membership.sectionIds).toEqual([b.id]);
    expect(pulled.sections.find(({ id }) => id === a.id).deletedAt).not.toBeNull();
    await editMember(admin, unit.maintainer.member, { role: "viewer" }).expect(200);
    expect(
      (await historyOf(admin, 4)).map((event) => [event.action, event.userName, event.role, event.sectionNames]),
    ).toEqual([
      ["changed", "Test maintainer", "viewer", []],
      ["changed", "Test maintainer", "maintainer", []],
      ["changed", "Test lead", "lead", ["Section B"]],
      ["removed", "Test viewer", "viewer", ["Main"]],
    ]);
  });
});
