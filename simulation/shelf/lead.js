/**
 * A lead, online, who does what the screens advise and tells the truth. They look at the shelf and ask people, but only
 * about what a screen has raised. They never write a tool off, or put a figure right, to make the record fit.
 */
import { openLines } from "#domain/counts/lines.js";
import { heldOfItem } from "../../mobile/src/queries/loans.js";
import {
  asBackBy,
  explanationsOf,
  findOf,
  listTurnedUp,
  loansToFree,
  lostReportOf,
  settlementOf,
  undoOfReturn,
  waysAlreadyBack,
} from "../../mobile/src/queries/toExplain.js";
import { postingOf, undo } from "./deeds.js";
import { movement } from "./entries.js";
import { lookAt, LOST, PEOPLE, SHELF, toolsAt, VEHICLES } from "./world.js";

const stockOf = (day, itemId) => day.stocks.find((stock) => stock.itemId === itemId);
const isInReview = (view, { itemId }) => view.reviews().some((review) => review.itemId === itemId);
const sumOf = (rows) => rows.reduce((sum, { quantity }) => sum + quantity, 0);

/** The loans whose holders, when they are asked, do not have the tool; and so for what is fitted. */
function loansNotHeld({ lead }, stock) {
  const loans = heldOfItem(lead.view(), stock.itemId).filter(({ holder }) => [...PEOPLE, ...VEHICLES].includes(holder));
  return loans.filter(({ holder, serialId }) => {
    const held = toolsAt(stock, holder);
    if (serialId) return !held.some((tool) => tool.serialId === serialId);
    return sumOf(loans.filter((loan) => loan.holder === holder)) > held.length;
  });
}

/** Closes a loan whose tool is back already: as the return that it came back by, or else as of the last count. */
function closeLoan(day, stock, loan, returnId) {
  const ways = waysAlreadyBack(day.lead.view(), loan);
  const way = ways.find(({ id }) => id === (returnId ?? "count"));
  const fields = { serialId: loan.serialId, toFrom: loan.holder, undoes: loan.id, ...way?.fields, quantity: 1 };
  day.count(`loans closed ${way ? (returnId ? "as an unrecorded return" : "as of a count") : "late"}`);
  if (!way) day.lookAgain.add(stock);
  return day.lead.enterOnline(movement(stock, "turn_in", fields));
}

/** A shift check asks that each loan be accounted for. Whoever put a tool back with no turn-in now says so. */
export async function accountForLoans(day) {
  for (const owed of [...day.owed]) {
    const { stock, where, serialId = null, returnId } = owed;
    const isTheirs = (loan) => loan.holder === where && loan.serialId === serialId;
    const loan = loansNotHeld(day, stock).find(isTheirs);
    // A review may yet open its loan, or say how the loan on record really ended. So reviews are tried first.
    if (isInReview(day.lead.view(), stock) && !(loan && day.idleRounds)) continue;
    if (loan) await closeLoan(day, stock, loan, returnId);
    day.owed.splice(day.owed.indexOf(owed), 1);
  }
}

/** Those that their authors could not undo, as when the record had no stock left to take back. */
export async function undoMistakes(day) {
  for (const mistake of [...day.mistakes].reverse()) await undo(day, mistake, day.lead);
  await day.lead.sync();
}

export async function endCounts({ lead, sectionId }) {
  const here = () =>
    lead
      .view()
      .all("counts")
      .filter((count) => count.sectionId === sectionId && !count.deletedAt);
  for (const { id, state } of here())
    if (state === "open") await lead.enterOnline({ kind: "count.finish", countId: id });
  for (const count of here()) {
    if (openLines(lead.view().state, count.id).length) await lead.enterOnline(postingOf(lead.view(), count));
  }
}

export async function recount(day, stock) {
  const { lead, sectionId } = day;
  const seen = { itemId: stock.itemId, ...lookAt(stock) };
  day.count("recounts");
  day.lookAgain.delete(stock);
  if (stock.hasSerials) {
    const { clientId: countId } = await lead.enter({ kind: "count.start", sectionId, scope: "shift" });
    await lead.enter({ kind: "count.line", countId, ...seen });
    return endCounts(day);
  }
  const count = { kind: "transaction", type: "adjust", ...seen, reportsLost: true, note: "Counted again" };
  // The form lists who holds one, and offers to add an extra only after that.
  while (!(await lead.enterOnline(count)) && lead.refusal.code === "may_be_out") {
    const [loan] = loansNotHeld(day, stock);
    if (loan) await lead.enterOnline(movement(stock, "turn_in", { toFrom: loan.holder, undoes: loan.id }));
    else return day.count("extras") && lead.enterOnline({ ...count, extra: true });
  }
}

/** The forms that a refused change may be sent again in, the likeliest first. */
function corrections(day, stock, { change }, { holder, cause, serialId = null }) {
  const view = day.lead.view();
  const theirs = loansNotHeld(day, stock).filter((loan) => loan.holder === holder && loan.serialId === serialId);
  if (change.kind === "incident.settle" && !stock.hasSerials && change.result !== "undone") {
    const alike = view.state.incidentsOf(stock.itemId).filter((incident) => incident.cause === (cause ?? "lost"));
    return [change, ...alike.map(({ id }) => ({ ...change, incidentId: id }))];
  }
  const field = change.kind === "transaction" ? "undoes" : "loanId";
  return [change, ...theirs.map(({ id }) => ({ ...change, unrecorded: undefined, [field]: id }))];
}

/** The form that corrects a refused issue lists where the record has the tool, and asks whether it was back by then. */
async function freeTool(day, stock, { change: { serialId = null, occurredAt } }) {
  const { lead } = day;
  const offered = loansToFree(lead.view(), { itemId: stock.itemId, serialId }, occurredAt).map(({ id }) => id);
  const loan = loansNotHeld(day, stock).find(({ id }) => offered.includes(id));
  const lost = lostReportOf(lead.view(), { itemId: stock.itemId, serialId });
  const onRecord = sumOf(
    lead
      .view()
      .state.incidentsOf(stock.itemId)
      .filter(({ cause }) => cause === "lost"),
  );
  const back = asBackBy(occurredAt);
  if (loan)
    return lead.enterOnline(movement(stock, "turn_in", { serialId, toFrom: loan.holder, undoes: loan.id, ...back }));
  // A serial that was reported after that time, and is still missing, has not been found.
  const isLostSince = lost?.since > occurredAt && toolsAt(stock, LOST).some((tool) => tool.serialId === serialId);
  const hasTurnedUp = serialId ? !isLostSince : onRecord > toolsAt(stock, LOST).length;
  return lost && hasTurnedUp && lead.enterOnline(findOf(lost, back));
}

/** "Look at the shelf. If the record was wrong, correct it first. Resend the change if it really happened." */
async function resendIfTrue(day, review) {
  const stock = stockOf(day, review.itemId);
  const story = day.stories.get(review.id);
  if (stock) day.lookAgain.add(stock);
  if (!story || story.isMistake) return dismiss(day, review);
  async function resend() {
    for (const { clientId, ...change } of corrections(day, stock, review, story)) {
      if (await day.lead.enterOnline({ ...change, replaces: review.id })) return day.count("reviews resent");
    }
  }
  const isShort =
    ["insufficient_stock", "serial_unavailable"].includes(review.code) && review.change.type !== "turn_in";
  return (await resend()) || (isShort && stock.tools && (await freeTool(day, stock, review)) && resend());
}

function dismiss(day, review) {
  day.count("reviews dismissed");
  return day.lead.enterOnline({ kind: "review.dismiss", reviewId: review.id, note: "Looked into" });
}

async function explainTurnedUp(day, stock) {
  const { lead } = day;
  for (const row of listTurnedUp(lead.view()).filter(({ itemId }) => itemId === stock.itemId)) {
    const loan = loansNotHeld(day, stock).find(({ id }) =>
      explanationsOf(lead.view(), row).loans.some((each) => each.id === id),
    );
    day.count(`rows ${row.kind}`);
    if (loan) await closeLoan(day, stock, loan, row.kind === "unrecorded" && !row.serial ? row.id : undefined);
    // Its issue may be among the reviews, so it cannot yet be called a mistake.
    else if (row.kind === "unrecorded" && isInReview(lead.view(), stock)) continue;
    else if (row.kind === "unrecorded")
      await lead.enterOnline(row.serial ? settlementOf(row, "explained") : undoOfReturn(row, "None"));
    else if (
      row.serial?.status === "turned_in" &&
      toolsAt(stock, SHELF).some(({ serialId }) => serialId === row.serialId)
    ) {
      await lead.enterOnline({ kind: "serial.update", serialId: row.serialId, status: "on_hand", note: "It is here" });
    }
  }
}

const inOrderOfTime = (a, b) => a.change.occurredAt.localeCompare(b.change.occurredAt);

/** Whether an item asks for anything: a count, a lead's word, or a review. A lost tool's report excuses nothing. */
export const asksForSomething = (view, stock) => view.item(stock.itemId).needsRecount || isInReview(view, stock);

/** One round of all that the screens ask for. A true change is dismissed only when a whole round has not let it in. */
export async function followAdvice(day) {
  const { lead } = day;
  const reviews = () => [...lead.view().reviews()].sort(inOrderOfTime);
  const before = reviews().length;
  // "Settle that one first": a wrong clock can put a change before the one that it follows.
  for (let left = Infinity; reviews().length < left;) {
    left = reviews().length;
    for (const review of reviews()) await resendIfTrue(day, review);
  }
  day.idleRounds = reviews().length === before ? day.idleRounds + 1 : 0;
  if (before && day.idleRounds > 1) await dismiss(day, reviews()[0]);
  await undoMistakes(day);
  await accountForLoans(day);
  for (const stock of day.stocks) {
    await explainTurnedUp(day, stock);
    if (lead.view().item(stock.itemId).needsRecount || day.lookAgain.has(stock)) await recount(day, stock);
  }
  await undoMistakes(day);
}
