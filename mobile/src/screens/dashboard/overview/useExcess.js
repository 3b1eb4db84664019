import { excessValuesOf, levelsOf, matchesOf, shortagesOf } from "@benchstock/domain/excess.js";
import { useCallback, useState } from "react";
import { askLevelsOfEach } from "../../../stores/summaries";
import { perRow } from "../../../sync/perRow";
import { useAnswers } from "./useAnswers";
import { useOrganizations } from "./useOrganizations";

// Each new answer has all the others matched again.
const MATCH_EVERY_MS = 2000;

const levelsOnDevice = perRow((view) => {
  const items = view.unsortedItems();
  return levelsOf(view.sections(), shortagesOf(items, view.state.ordersOf), excessValuesOf(items));
});

const isSame = (a, b) =>
  a.length === b.length &&
  a.every(({ membership, levels }, at) => membership === b[at].membership && levels === b[at].levels);

/** The `matches` among the user's organizations. Nothing is saved, so none outlasts a membership on this device. */
export function useExcess() {
  const { orgIds, round, retry, describeEach } = useOrganizations();
  const answers = useAnswers(
    useCallback((options) => askLevelsOfEach(orgIds, options), [orgIds]),
    round,
    MATCH_EVERY_MS,
  );
  const organizations = describeEach(answers, levelsOnDevice);
  const known = organizations.filter(({ data }) => data).map(({ membership, data }) => ({ membership, levels: data }));
  const [held, hold] = useState({ known: [], matches: [] });
  if (!isSame(held.known, known)) hold({ known, matches: matchesOf(known) });
  return { organizations, matches: held.matches, retry };
}
