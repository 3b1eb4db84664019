import { comparable } from "@benchstock/domain/text.js";
import { v5 } from "uuid";

const idsByPlace = new Map();

/** A bin is no record, so its id is made from its section and its name. */
export function binIdOf({ sectionId, location }) {
  const place = sectionId + location;
  if (!idsByPlace.has(place)) idsByPlace.set(place, v5(comparable(location), sectionId));
  return idsByPlace.get(place);
}

export const itemsInBin = (view, binId) => view.findItems().filter((item) => item.location && binIdOf(item) === binId);
