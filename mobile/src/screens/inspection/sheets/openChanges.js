import { differs, openLines } from "@benchstock/domain/counts/lines.js";
import { can } from "@benchstock/domain/permissions.js";
import { t } from "../../../i18n";
import { countsToPost } from "../../../queries/counts";
import { describeChange } from "../../../utils/changes";
import { describeDifference, nameOfCount } from "../../../utils/counts";
import { formatDateTime } from "../../../utils/dates";
import { joinFacts } from "../../../utils/quantities";
import { columnsOf } from "./columns";

/** What a section's figures may not yet reflect: a `summary`, a `table` of each change, and `marked(item)`. */
export function openChangesOf(view, section) {
  const describe = (change, about) => describeChange(change, about, (id) => view.section(id)?.name);
  const ofEntry = (state, { change, subjects: [about] }) => ({
    state,
    item: { ...about, id: about.itemId },
    change,
    words: describe(change, about),
  });

  function ofReview({ change, itemId, nomenclature, sectionId, userName, message }) {
    const item = { ...view.item(itemId), id: itemId, nomenclature, sectionId };
    const words = describe(change, { ...item, serialNumber: view.serial(change.serialId)?.serialNumber });
    return { state: "refused", item, change, words: joinFacts(words, userName, message) };
  }

  const ofCount = (count) =>
    openLines(view.state, count.id)
      .filter(differs)
      .map((line) => ({
        state: "unposted",
        item: { id: line.itemId, nomenclature: line.nomenclature, sectionId: count.sectionId },
        change: { occurredAt: line.countedAt },
        words: joinFacts(describeDifference(line), nameOfCount(count), line.userName),
      }));

  const changes = [
    ...view.pending.map((entry) => ofEntry(entry.expectedRefusal ? "unsentUncounted" : "unsent", entry)),
    ...view.refusedHereOnly.map((entry) => ofEntry("refused", entry)),
    ...view.reviews().map(ofReview),
    ...countsToPost(view, [section.id]).flatMap(ofCount),
    ...view
      .findItems({ sectionIds: [section.id] })
      .filter(({ needsRecount }) => needsRecount)
      .map((item) => ({ state: "recount", item, words: t("inspection.open.recountReason") })),
  ].filter(({ item, change }) =>
    [item.sectionId, change?.sectionId, change?.toSectionId, view.item(item.id)?.sectionId].includes(section.id),
  );

  const unsent = changes.filter(({ state }) => state.startsWith("unsent")).length;
  const itemIds = new Set(changes.map(({ item }) => item.id));
  return {
    summary: joinFacts(
      t("inspection.open.summary", { unsent, unsettled: changes.length - unsent }),
      changes.length > 0 && t("inspection.open.legend"),
      !can(view.actor, "settleReviews", section.id) && t("inspection.open.partial"),
    ),
    marked: ({ id, nomenclature }) => (itemIds.has(id) ? `* ${nomenclature}` : nomenclature),
    table: {
      caption: t("inspection.open.title"),
      columns: columnsOf({ state: 12, item: 24, change: null, when: 13 }),
      rows: changes.map(({ state, item, change, words }) => [
        t(`inspection.open.states.${state}`),
        item.nomenclature,
        // Notes can run to pages, and the change itself can be read in the app.
        words.length > 400 ? `${words.slice(0, 400)}…` : words,
        change?.occurredAt && formatDateTime(change.occurredAt),
      ]),
    },
  };
}
