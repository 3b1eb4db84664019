/**
 * The tools as they really are, which no phone and no ledger can see. Careless people move them, and enter what they
 * did. At the end the records are held against this shelf.
 */
import assert from "node:assert/strict";
import { v7 as uuid } from "uuid";
import { idOfName, totalOf } from "#domain/custody.js";
import { incidents, items, loans, reviews } from "../backend/database/tables.js";

const SPELLINGS = [
  ["SGT O'Example", "sgt  o’example", "SGT O`EXAMPLE"],
  ["SPC Peña-Sample", "spc pena–sample", " SPC PEÑA-SAMPLE"],
  ["PFC Placeholder", "pfc placeholder"],
];
const PEOPLE = SPELLINGS.map((spellings) => ({ id: idOfName(spellings[0]), spellings }));
const [SHELF, MISSING, WRITTEN_OFF] = ["shelf", "missing", "written off"];

/** Other intentions leave the items with these names alone. */
export const SHELF_ITEMS = { "SHELF WRENCH": 3, "SHELF DRILL": 1, "SHELF METER": ["M1", "M2"] };

export function createShelf(world) {
  const { random } = world;
  /** Each physical tool: its `itemId`, any `serialId`, and `where` it is, which may be a person. */
  const tools = world.server.unit.shelfTools.map((tool) => ({ ...tool, where: SHELF }));
  /** The items of which someone entered a thing that did not happen. */
  const misreported = new Set();
  const toolOfIncident = new Map();

  const nameOf = (person) => random.pick(person.spellings);
  const isHeld = ({ where }) => PEOPLE.includes(where);
  const moving = ({ itemId, serialId }, type, fields) => ({
    ...{ kind: "transaction", type, itemId, serialId, quantity: 1, jobRef: "WO-1" },
    ...fields,
  });

  /** Resolves to the change if the app took it. If not, the tool stays where it is. */
  async function enter(device, fields) {
    const change = { ...fields, clientId: uuid() };
    await device.confirm(change);
    return device.confirmed.includes(change) && change;
  }

  /** The loan that the form would offer for a tool that someone brings. */
  const loanOnScreen = (device, { itemId, serialId, where }) =>
    device.phone
      .view()
      .loans()
      .find((loan) => (serialId ? loan.serialId === serialId : loan.itemId === itemId && loan.personId === where.id));

  async function draw(device, tool) {
    const person = random.pick(PEOPLE);
    if (await enter(device, moving(tool, "issue", { toFrom: nameOf(person) }))) tool.where = person;
  }

  async function bringBackUnseen(device, tool) {
    const carrier = random.chance(0.8) ? tool.where : random.pick(PEOPLE);
    const fields = moving(tool, "turn_in", { toFrom: nameOf(carrier), unrecorded: random.chance(0.85) });
    if (!(await enter(device, fields))) return false;
    if (carrier !== tool.where) misreported.add(tool.itemId);
    world.count("turn-ins before their issue had synced");
    return true;
  }

  async function bringBack(device, tool) {
    const loan = loanOnScreen(device, tool);
    if (!loan) return (await bringBackUnseen(device, tool)) && (tool.where = SHELF);
    const fields = moving(tool, "turn_in", { toFrom: nameOf(random.pick(PEOPLE)), undoes: loan.id });
    const tooMany = !tool.serialId && random.chance(0.2) && { ...fields, quantity: 11 };
    if (tooMany) world.count("turn-ins of too many");
    if (!((tooMany && (await enter(device, tooMany))) || (await enter(device, fields)))) return;
    tool.where = SHELF;
    if (random.chance(0.25) && (await enter(random.pick(world.devices), fields))) world.count("loans closed twice");
  }

  async function lose(device, tool) {
    const loan = loanOnScreen(device, tool);
    const report = { kind: "incident.report", itemId: tool.itemId, cause: random.pick(["lost", "broken"]) };
    const change = loan && (await enter(device, { ...report, loanId: loan.id, note: "In the field" }));
    if (!change) return;
    tool.where = MISSING;
    toolOfIncident.set(change.clientId, { tool, result: random.pick(["restocked", "written_off"]) });
  }

  async function settle(device) {
    const incident = random.pick(
      device.phone
        .view()
        .incidents()
        .filter(({ id }) => toolOfIncident.has(id)),
    );
    const fate = incident && toolOfIncident.get(incident.id);
    const fields = { kind: "incident.settle", incidentId: incident?.id, result: fate?.result, note: "Looked into" };
    if (!fate || !(await enter(device, fields)) || fate.isDone) return;
    fate.tool.where = fate.result === "restocked" ? SHELF : WRITTEN_OFF;
    fate.isDone = true;
  }

  const withTool = (isFit, deed) => (device) => {
    const tool = random.pick(tools.filter(isFit));
    return tool && deed(device, tool);
  };
  const DEEDS = [
    [9, withTool(({ where }) => where === SHELF, draw)],
    [9, withTool(isHeld, bringBack)],
    [2, withTool(isHeld, lose)],
    [3, settle],
  ];

  async function checkItem(itemId) {
    const { db } = world.server.services;
    const { orgId } = world.server.unit.admin;
    const rowsOf = (table, condition) => table.where(db, orgId, `itemId = ? and ${condition}`, [itemId]);
    const item = await items.byId(db, orgId, itemId);
    const [out, missing] = [await rowsOf(loans, "isOpen = 1"), await rowsOf(incidents, "isOpen = 1")];
    const refused = await rowsOf(reviews, "true");
    const really = (isThere) => tools.filter((tool) => tool.itemId === itemId && isThere(tool.where)).length;

    const asksForCount = item.needsRecount;
    const isWriteOffInDoubt = refused.some(({ kind }) => kind.startsWith("incident."));
    if (!asksForCount && !isWriteOffInDoubt) {
      const owned = item.quantity + totalOf(out) + totalOf(missing);
      assert.equal(
        owned,
        really((where) => where !== WRITTEN_OFF),
        "a tool appeared or vanished",
      );
      world.count("tools whose number owned was checked");
    }
    if (asksForCount || refused.length || misreported.has(itemId)) return;
    assert.equal(
      item.quantity,
      really((where) => where === SHELF),
      "the record differs from the shelf",
    );
    for (const person of PEOPLE) {
      const held = totalOf(out.filter(({ personId }) => personId === person.id));
      assert.equal(
        held,
        really((where) => where === person),
        "a loan is not with whoever has the tool",
      );
    }
    world.count("tools whose every place was checked");
  }

  return {
    act: (device) => random.weighted(DEEDS)(device),
    async check() {
      for (const itemId of new Set(tools.map((tool) => tool.itemId))) await checkItem(itemId);
    },
  };
}
