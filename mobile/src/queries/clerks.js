import { personWithId } from "@benchstock/domain/changes/people.js";
import { idOfName } from "@benchstock/domain/custody.js";
import { isLabelOf, readLabelCode } from "@benchstock/domain/labelCodes.js";
import { personFields } from "./people.js";

/** The one clerk whose roster entry a scanned label names, if there is exactly one. */
export function clerkWithLabel(view, { orgId, clerks }, payload) {
  const label = readLabelCode(payload.trim());
  if (label?.kind !== "person" || !isLabelOf(orgId, label)) return undefined;
  const personId = personWithId(view.state, label.id)?.id ?? label.id;
  const entryOf = ({ user: { displayName } }) => personFields(view, displayName).personId ?? idOfName(displayName);
  const matches = clerks.filter((clerk) => entryOf(clerk) === personId);
  return matches.length === 1 ? matches[0] : undefined;
}
