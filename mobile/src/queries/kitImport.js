import { idFrom } from "@benchstock/domain/ids.js";
import { identityOf, idOfComponent } from "@benchstock/domain/kits/list.js";
import { componentsOfItem } from "./kits.js";

/** A sheet's components, each with the id that it has or will have on the list, and whether it `isNew` or `isChanged`. */
export function matchedToList(view, itemId, components) {
  const listed = componentsOfItem(view, itemId);
  const byIdentity = new Map(listed.map((component) => [identityOf(component), component]));
  const takenIds = new Set(listed.map(({ id }) => id));
  return components.map((component) => {
    const old = byIdentity.get(identityOf(component));
    const usualId = idOfComponent(component);
    // A component that has been renamed keeps the id of its first name.
    const id = old?.id ?? (takenIds.has(usualId) ? idFrom(usualId, listed.length) : usualId);
    return {
      ...component,
      id,
      fsc: component.fsc ?? old?.fsc,
      isNew: !old,
      isChanged: !!old && old.quantity !== component.quantity,
    };
  });
}

/** The changes that save those, and with a `serial` the check that the sheet's shortages amount to. */
export function changesOfSheet(clientId, itemId, matched, serial) {
  const set = matched.map(({ id, nomenclature, niin, fsc, quantity }) => ({ id, nomenclature, niin, fsc, quantity }));
  const edit = { kind: "kit.edit", clientId, itemId, set };
  if (!serial) return [edit];
  const inSheet = new Set(matched.map(({ id }) => id));
  const short = [
    ...(serial.short ?? []).filter(({ componentId }) => !inSheet.has(componentId)),
    ...matched.filter((component) => component.short).map(({ id, short }) => ({ componentId: id, quantity: short })),
  ];
  return [edit, { kind: "kit.check", clientId: idFrom(clientId, "check"), serialId: serial.id, short }];
}
