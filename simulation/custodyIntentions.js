import { oppositeOf } from "#domain/changes/undo.js";
import { passOf } from "../mobile/src/queries/leaving.js";
import { listTurnedUp, settlementOf } from "../mobile/src/queries/toExplain.js";
import { PART_INTENTIONS } from "./partIntentions.js";

export const HOLDERS = ["Mechanic A", "Mechanic B", "Mechanic C"];

const isMechanic = ({ name }) => name.startsWith("Mechanic");
const loanOf = ({ random, view, item }) => random.pick(view.state.loansOn(item.id));

/** A tool comes back on its loan, on its holder's name alone, or as one that was never signed out. */
export function whichLoan(scene) {
  const loan = !scene.random.chance(0.3) && loanOf(scene);
  return loan ? { undoes: loan.id, serialId: loan.serialId, quantity: 1 } : { unrecorded: scene.random.chance(0.5) };
}

function report(scene) {
  const { random, view, item } = scene;
  const fields = { kind: "incident.report", itemId: item.id, cause: random.pick(["lost", "broken"]), note: "Reported" };
  const loan = loanOf(scene);
  return loan ? { ...fields, loanId: loan.id } : { ...fields, serialId: random.pick(view.serialsOf(item.id))?.id };
}

function settle({ random, view, item }) {
  const incident = random.pick(view.state.incidentsOf(item.id));
  const result = random.pick(["restocked", "sent_out", "written_off", "found"]);
  return incident && { kind: "incident.settle", incidentId: incident.id, result, note: "Settled" };
}

function explain({ random, view }) {
  const row = random.pick(listTurnedUp(view));
  return row && settlementOf(row, row.serial ? "explained" : "extra");
}

function undo({ random, view, item, plenty }) {
  const onPlenty = view.transactionsOf(plenty?.id).filter(({ type }) => type !== "receive");
  const transaction = random.pick([...view.transactionsOf(item.id), ...onPlenty]);
  return transaction && oppositeOf(transaction, { note: "Undone" });
}

function extend({ random, view }) {
  const loan = random.pick(view.loans());
  return loan && { kind: "loan.update", loanId: loan.id, dueAt: random.chance(0.5) ? null : view.now() };
}

function pass({ random, view }) {
  const loan = random.pick(view.loans());
  return loan && passOf(loan, { toFrom: random.pick(HOLDERS.filter((name) => name !== loan.holder)) });
}

function editRoster({ random, view, step }) {
  const person = random.pick(view.people());
  const mechanics = view.people().filter(isMechanic);
  const from = random.pick(mechanics);
  const into = random.pick(mechanics.filter((other) => other !== from)) ?? from;
  return random.pick([
    { kind: "person.create", name: random.pick(HOLDERS) },
    person && { kind: "person.update", personId: person.id, isShop: !person.isShop },
    person && { kind: "person.update", personId: person.id, name: `${person.name.slice(0, 40)} ${step}` },
    person && { kind: "person.update", personId: person.id, isRetired: true },
    from && { kind: "person.merge", personId: from.id, intoId: into.id },
    from && { kind: "person.merge", personId: into.id, intoId: from.id },
  ]);
}

/** These act on a tool, whichever item the scene has. */
const onTool = (intention) => (scene) => intention({ ...scene, item: scene.tool });

export const CUSTODY_INTENTIONS = [
  [5, onTool(report)],
  [7, onTool(settle)],
  [4, explain],
  [6, undo],
  [3, extend],
  [5, pass],
  [14, editRoster],
  ...PART_INTENTIONS,
];
