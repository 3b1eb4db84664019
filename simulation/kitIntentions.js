import { FILL_SOURCES } from "#domain/changes/kits/fillKit.js";
import { componentsOf, idOfComponent, isKit } from "#domain/kits/list.js";
import { componentsShort } from "#domain/kits/shortages.js";

const NAMES = ["SOCKET", "WRENCH", "PLIERS", "FILE"];

function someComponent(random) {
  const component = { nomenclature: random.pick(NAMES), quantity: random.between(1, 3) };
  return { ...component, id: idOfComponent(component) };
}

/** Makes the unit's serialized item a kit, of which one serial is short. */
export async function beginKit(apply, { itemId, id: serialId }) {
  const set = NAMES.slice(0, 2).map((name) => ({
    id: idOfComponent({ nomenclature: name }),
    nomenclature: name,
    quantity: 2,
  }));
  await apply("kit.edit", { itemId, set });
  await apply("kit.check", { serialId, short: set.map(({ id }) => ({ componentId: id, quantity: 2 })) });
}

function edit({ random, kit, components }) {
  const removeIds = random.chance(0.4) ? [random.pick(components).id] : [];
  return { kind: "kit.edit", itemId: kit.id, set: [someComponent(random)], removeIds };
}

function check({ random, view, kit, serial, components }) {
  const lacking = components.filter(() => random.chance(0.5));
  const short = lacking.map(({ id, quantity }) => ({ componentId: id, quantity: random.between(1, quantity) }));
  const last = view.transactionsOf(kit.id).find(({ serialId }) => serialId === serial.id);
  return { kind: "kit.check", serialId: serial.id, short, turnInId: last?.type === "turn_in" ? last.id : undefined };
}

function fill({ random, view, serial, item }) {
  const [component, source] = [random.pick(componentsShort(view.state, serial)), random.pick(FILL_SOURCES)];
  const fromItemId = source === "stock" ? item.id : undefined;
  return (
    component && { kind: "kit.fill", serialId: serial.id, componentId: component.id, quantity: 1, source, fromItemId }
  );
}

function settle({ random, view }) {
  const report = random.pick(view.incidents().filter(({ componentId }) => componentId));
  const result = random.pick(["written_off", "found"]);
  return report && { kind: "incident.settle", incidentId: report.id, result, note: "Settled" };
}

const onKit = (intention) => (scene) => {
  const { random, view } = scene;
  const kit = random.pick(view.findItems().filter((item) => isKit(view.state, item)));
  const serial = kit && random.pick(view.serialsOf(kit.id));
  return serial && intention({ ...scene, kit, serial, components: componentsOf(view.state.kit(kit.id)) });
};

export const KIT_INTENTIONS = [
  [2, onKit(({ random, kit }) => ({ kind: "component.create", itemId: kit.id, ...someComponent(random) }))],
  [2, onKit(edit)],
  [7, onKit(check)],
  [6, onKit(fill)],
  [2, settle],
];
