import { personWithId, placeOfMember } from "@benchstock/domain/changes/people.js";
import { idOfName } from "@benchstock/domain/custody.js";
import { isLabelOf, readLabelCode } from "@benchstock/domain/labelCodes.js";

/** The one clerk whose roster entry a scanned label names, if there is exactly one. */
export function clerkWithLabel({ state }, { orgId, clerks }, payload) {
  const label = readLabelCode(payload.trim());
  if (label?.kind !== "person" || !isLabelOf(orgId, label)) return undefined;
  const personId = personWithId(state, label.id)?.id ?? label.id;
  const matches = clerks.filter(({ user }) => {
    const { name, person } = placeOfMember(state, user.id, user.displayName);
    return (person?.id ?? idOfName(name)) === personId;
  });
  return matches.length === 1 ? matches[0] : undefined;
}
