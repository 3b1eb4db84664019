/**
 * What careless people do in a day. A deed gets `(day, device, stock)`. If the app will not take its entry, it is not
 * done. `day.stories` keeps what each entry truly told of, for whoever is asked about it later.
 */
import { differs, openLines } from "#domain/counts/lines.js";
import { lostReportOf } from "../../mobile/src/queries/toExplain.js";
import { undoOf } from "../../mobile/src/queries/undo.js";
import { loanOnScreen, movement, settlement, tell, withTool } from "./entries.js";
import { FOR_DEAD_CONSUMABLES, FOR_DEAD_TOOLS, FOR_FITTED_PARTS, partBlunders } from "./partDeeds.js";
import { BROKEN, doUnsaid, lookAt, LOST, PEOPLE, SHELF, toolsAt, WRITTEN_OFF } from "./world.js";

const lostOnScreen = (device, { itemId }, { serialId }) => lostReportOf(device.view(), { itemId, serialId });

async function draw(day, device, stock, tool) {
  const [toFrom, jobRef] = [day.random.pick(PEOPLE), `WO-${day.stories.size}`];
  const change = await tell(day, device, movement(stock, "issue", { serialId: tool.serialId, toFrom, jobRef }));
  if (change) Object.assign(tool, { where: toFrom, jobRef });
}

/** With no loan on screen it comes back unrecorded, and not always under its holder's name. */
async function bringBack(day, device, stock, tool) {
  const { serialId, jobRef, where: holder } = tool;
  const loan = loanOnScreen(device, stock, tool);
  const toFrom = loan || day.random.chance(0.7) ? holder : "A runner";
  const fields = movement(stock, "turn_in", {
    serialId,
    jobRef,
    toFrom,
    ...(loan ? { undoes: loan.id } : { unrecorded: true }),
  });
  const change = await tell(day, device, fields, { holder, serialId });
  if (!change) return;
  if (toFrom !== holder && !serialId) day.owed.push({ stock, ...tool, returnId: change.clientId });
  if (!loan) day.count("unrecorded returns");
  else if (day.random.chance(0.1) && (await tell(day, day.random.pick(day.devices), fields, { isMistake: true }))) {
    day.count("loans closed twice");
  }
  tool.where = SHELF;
}

function putBackUnsaid(day, _, stock, tool) {
  day.owed.push({ stock, ...tool });
  day.count("tools put back unsaid");
  tool.where = SHELF;
  doUnsaid(stock);
}

/** The loan of a tool that was put back is closed, as if it came back only now. */
async function ownUp(day, device, stock) {
  const owed = day.owed.find((each) => each.stock === stock && !each.returnId);
  const loan = owed && loanOnScreen(device, stock, owed);
  const fields = loan && movement(stock, "turn_in", { serialId: owed.serialId, toFrom: owed.where, undoes: loan.id });
  if (!loan || !(await tell(day, device, fields, { holder: owed.where, serialId: owed.serialId }))) return;
  day.owed.splice(day.owed.indexOf(owed), 1);
  doUnsaid(stock);
}

function mislay(day, _, stock, tool) {
  Object.assign(tool, { where: LOST, incidentId: null });
  day.count("tools mislaid");
  doUnsaid(stock);
}

async function report(day, device, stock, tool) {
  const loan = loanOnScreen(device, stock, tool);
  if (!loan && tool.where !== SHELF) return;
  const cause = day.random.pick([LOST, BROKEN]);
  const target = { itemId: stock.itemId, ...(loan ? { loanId: loan.id } : { serialId: tool.serialId }) };
  const fields = { kind: "incident.report", ...target, cause, quantity: 1, note: "In the field" };
  const change = await tell(day, device, fields, { holder: loan?.holder, serialId: tool.serialId });
  if (change) Object.assign(tool, { where: cause, incidentId: change.clientId });
}

/** A lost tool goes back unsaid, or its report is closed, or it is turned in as if it had never been here. */
async function find(day, device, stock, tool) {
  const lost = lostOnScreen(device, stock, tool);
  const entered = day.random.pick([
    null,
    lost && settlement(stock, lost.id, device.isLead ? "restocked" : "found"),
    movement(stock, "turn_in", { serialId: tool.serialId, toFrom: "A finder", unrecorded: true }),
  ]);
  if (entered && !(await tell(day, device, entered))) return;
  if (!entered) doUnsaid(stock);
  day.count("tools found");
  tool.where = SHELF;
}

async function settleReport(day, device, stock, tool) {
  const isRepaired = tool.where === BROKEN && day.random.chance(0.6);
  const end = tool.where === BROKEN ? day.random.pick(["sent_out", "written_off"]) : "written_off";
  const fields = settlement(stock, tool.incidentId, isRepaired ? "restocked" : end);
  if (tool.incidentId && (await tell(day, device, fields, { cause: tool.where })))
    tool.where = isRepaired ? SHELF : WRITTEN_OFF;
}

/** A lead gives up on a tool that a check missed, though only an entry is late. */
async function writeOffTooSoon(day, device, stock, tool) {
  const lost = !stock.hadSecret && !toolsAt(stock, LOST).length && lostOnScreen(device, stock, tool);
  if (!lost || !lost.note.includes("shift check") || lost.pending) return;
  if (await tell(day, device, settlement(stock, lost.id, "written_off"), { isMistake: true }))
    day.count("written off too soon");
}

async function useParts(day, device, stock) {
  const [toFrom, quantity] = [day.random.pick(PEOPLE), day.random.between(1, 6) / 2];
  const fields = movement(stock, "issue", { toFrom, quantity, jobRef: `WO-${day.stories.size}` });
  if (quantity > stock.quantity || !(await tell(day, device, fields))) return;
  stock.quantity -= quantity;
  day.drawn.push({ stock, fields });
}

async function returnParts(day, device) {
  const { stock, fields } = day.drawn.pop() ?? {};
  if (stock && (await tell(day, device, { ...fields, type: "turn_in", quantity: 0.5 }))) stock.quantity += 0.5;
}

function drift(day, _, stock) {
  stock.quantity = Math.max(0, stock.quantity + day.random.pick([-2, -1, 1]));
  doUnsaid(stock);
}

function receiptOf(day, stock) {
  const { lot, dueOn } = stock.lots?.[day.stories.size % stock.lots.length] ?? {};
  return movement(stock, "receive", { lot, dueOn });
}

async function receive(day, device, stock) {
  if (stock.hasSerials || !(await tell(day, device, receiptOf(day, stock)))) return;
  if (stock.tools) stock.tools.push({ where: SHELF });
  else stock.quantity++;
}

async function transfer(day, device, stock) {
  const tool = day.random.pick(toolsAt(stock, SHELF));
  const fields = {
    kind: "transfer",
    itemId: stock.itemId,
    toSectionId: day.otherSectionId,
    quantity: 1,
    serialId: tool?.serialId,
  };
  if (lookAt(stock).counted < 1 || !(await tell(day, device, fields))) return;
  if (tool) tool.where = WRITTEN_OFF;
  else stock.quantity--;
}

/** Something is entered that never happened. Its author will undo it. */
async function blunder(day, device, stock) {
  const { random } = day;
  const [shelved, held] = [toolsAt(stock, SHELF), toolsAt(stock, ...PEOPLE)].map(random.pick);
  const loan = held && loanOnScreen(device, stock, held);
  const fields = random.pick([
    movement(stock, "issue", { serialId: shelved?.serialId, toFrom: "The wrong person" }),
    receiptOf(day, stock),
    stock.tools
      ? loan &&
        movement(stock, "turn_in", {
          serialId: held.serialId,
          toFrom: loan.holder,
          jobRef: loan.jobRef,
          undoes: loan.id,
        })
      : movement(stock, "turn_in", { toFrom: "The wrong person", jobRef: "WO-0" }),
    stock.tools && {
      kind: "incident.report",
      itemId: stock.itemId,
      serialId: shelved?.serialId,
      cause: BROKEN,
      note: "Wrong one",
    },
    ...partBlunders(day, device, stock),
  ]);
  const change = fields && (await tell(day, device, fields, { isMistake: true }));
  if (change) day.mistakes.push({ device, stock, id: change.clientId });
}

/** Resolves to whether the mistake is off the record, as far as its phone can tell. */
export async function undo(day, mistake, device = mistake.device) {
  const line = device.view().state.transaction(mistake.id);
  const isDone = !!line && !!(await tell(day, device, undoOf(device.view(), line), { undoes: mistake }));
  if (isDone) day.mistakes.splice(day.mistakes.indexOf(mistake), 1);
  if (isDone) day.count("mistakes undone");
  return isDone;
}

const countsThatAre = (day, device, wanted) =>
  device
    .view()
    .all("counts")
    .filter(({ state, deletedAt, sectionId }) => state === wanted && !deletedAt && sectionId === day.sectionId);

/** In a count that is open on this phone, or by a lead alone. Serials are ticked in any order, and on two phones. */
export async function countShelf(day, device, stock) {
  const { random } = day;
  const seen = { itemId: stock.itemId, ...lookAt(stock) };
  let isCounted;
  if (device.isLead && !stock.hasSerials && random.chance(0.3)) {
    isCounted = await device.enter({
      kind: "transaction",
      type: "adjust",
      ...seen,
      reportsLost: true,
      note: "Counted",
    });
  } else {
    const start = { kind: "count.start", sectionId: day.sectionId, scope: random.pick(["all", "shift", "shift"]) };
    const countId = random.pick(countsThatAre(day, device, "open"))?.id ?? (await device.enter(start)).clientId;
    isCounted =
      stock.hasSerials && random.chance(0.5)
        ? await tickSerials(day, device, stock, countId)
        : await device.enter(
            random.pick([
              { kind: "count.line", countId, ...seen },
              { kind: "count.bin", countId, lines: [seen] },
            ]),
          );
    if (random.chance(0.4)) await endCount(day, device);
  }
  if (isCounted) stock.hasSecret = false;
}

async function tickSerials(day, device, { itemId, tools }, countId) {
  const phones = [device, ...day.devices.filter((other) => other.view().state.count(countId)?.state === "open")];
  for (const { serialId, where } of tools.filter(({ where }) => where !== WRITTEN_OFF)) {
    const [serialIds, notSeenIds] = where === SHELF ? [[serialId], []] : [[], [serialId]];
    const tick = { kind: "count.line", countId, itemId, counted: serialIds.length, serialIds, notSeenIds };
    if (!(await day.random.pick(phones).enter(tick))) return false;
  }
  return true;
}

/** Like the app, it names the differences that the lead was shown. */
export const postingOf = (view, { id: countId }) => ({
  kind: "count.post",
  countId,
  note: "Counted",
  reportsLost: true,
  itemIds: openLines(view.state, countId).flatMap((line) => (differs(line) ? [line.itemId] : [])),
});

async function endCount(day, device) {
  const open = day.random.pick(countsThatAre(day, device, "open"));
  if (open) await device.enter({ kind: "count.finish", countId: open.id });
  const finished = day.random.pick(countsThatAre(day, device, "finished").filter(({ unpostedCount }) => unpostedCount));
  if (finished && device.isLead && day.random.chance(0.6)) await device.enter(postingOf(device.view(), finished));
}

const FOR_ANY = [
  [16, countShelf],
  [4, endCount],
  [6, blunder],
  [5, (day) => day.mistakes.length && undo(day, day.random.pick(day.mistakes))],
  [2, receive],
  [2, transfer],
];

const FOR_PARTS = [...FOR_ANY, [20, useParts], [6, returnParts], [5, drift], ...FOR_DEAD_CONSUMABLES];

const FOR_TOOLS = [
  ...FOR_ANY,
  [20, withTool([SHELF], draw)],
  [14, withTool(PEOPLE, bringBack)],
  [4, withTool(PEOPLE, putBackUnsaid)],
  [3, ownUp],
  [3, withTool([SHELF], mislay)],
  [4, withTool([SHELF, ...PEOPLE], report)],
  [8, withTool([LOST], find)],
  [5, withTool([LOST, BROKEN], settleReport)],
  [4, withTool(PEOPLE, writeOffTooSoon)],
  ...FOR_DEAD_TOOLS,
];

const deedsFor = ({ tools, isPart }) => (isPart ? [...FOR_TOOLS, ...FOR_FITTED_PARTS] : tools ? FOR_TOOLS : FOR_PARTS);

export const doSomething = (day, device, stock) => day.random.weighted(deedsFor(stock))(day, device, stock);
