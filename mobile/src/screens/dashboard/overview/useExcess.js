import { levelsOf, matchesOf } from "@benchstock/domain/excess.js";
import { dueInOf } from "@benchstock/domain/orders.js";
import { useCallback, useState } from "react";
import { askLevelsOfEach } from "../../../stores/summaries";
import { useAnswers } from "./useAnswers";
import { useOrganizations } from "./useOrganizations";

const levelsOfViews = new WeakMap();

function levelsOnDevice(view) {
  if (!levelsOfViews.has(view)) {
    const dueIn = (itemId) => dueInOf(view.state.ordersOf(itemId));
    levelsOfViews.set(view, levelsOf(view.unsortedItems(), view.sections(), dueIn));
  }
  return levelsOfViews.get(view);
}

const isSame = (a, b) =>
  a.length === b.length &&
  a.every(({ membership, levels }, at) => membership === b[at].membership && levels === b[at].levels);

/** The `matches` among the user's organizations. Nothing is saved, so none outlasts a membership on this device. */
export function useExcess() {
  const { orgIds, round, retry, describeEach } = useOrganizations();
  const answers = useAnswers(
    useCallback((options) => askLevelsOfEach(orgIds, options), [orgIds]),
    round,
  );
  const organizations = describeEach(answers, levelsOnDevice);
  const known = organizations.filter(({ data }) => data).map(({ membership, data }) => ({ membership, levels: data }));
  const [held, hold] = useState({ known: [], matches: [] });
  if (!isSame(held.known, known)) hold({ known, matches: matchesOf(known) });
  return { organizations, matches: held.matches, retry };
}
