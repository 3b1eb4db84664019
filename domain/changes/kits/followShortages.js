/** A request for what a kit lacks is told by its description and section, so it must follow the kit and end with it. */
import { identityOf } from "../../kits/list.js";
import { descriptionOf, requestsForShortage } from "../../kits/requests.js";
import { componentsShort } from "../../kits/shortages.js";
import { draftOf } from "../draft.js";
import { answeredByKit, readKit } from "./kitDraft.js";

const NOT_NEEDED = { state: "declined", note: "The kit no longer needs it." };

/** Reads and gives the serials that lack something, of those that a change may alter. */
export function readKitsShort(state, change, kind) {
  const short = kind.serialsAltered?.(state, change).filter((serial) => serial?.short) ?? [];
  return short.map(({ id }) => readKit(state, id));
}

/** A serial's shortage of a component, if it still has one. Another section's list may have its own id for that. */
function shortageOf(state, serialId, component) {
  const serial = state.serial(serialId);
  const item = state.item(serial.itemId);
  const short = item && !item.deletedAt ? componentsShort(state, serial) : [];
  const same =
    short.find(({ id }) => id === component.id) ?? short.find((other) => identityOf(other) === identityOf(component));
  return same && { item, serial, component: same };
}

function followed(context, request, shortage) {
  if (!shortage) return [answeredByKit(context, request, NOT_NEEDED)];
  const [description, sectionId] = [descriptionOf(shortage), shortage.item.sectionId];
  const isSame = description === request.description && sectionId === request.sectionId;
  return isSame ? [] : [{ ...request, description, sectionId }];
}

/** The rows of the requests whose shortages an `effect` ends, renames or moves. */
export function requestsFollowing(context, kind, effect) {
  const { state, change } = context;
  const serials = readKitsShort(state, change, kind);
  if (!serials.length) return [];
  const after = draftOf(context, effect).state;
  const requests = serials.flatMap((serial) =>
    componentsShort(state, serial).flatMap((component) =>
      requestsForShortage(after, { item: state.item(serial.itemId), serial, component }).flatMap((request) =>
        followed(context, request, shortageOf(after, serial.id, component)),
      ),
    ),
  );
  return requests.map((request) => ["request", request]);
}
