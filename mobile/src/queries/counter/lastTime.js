/** What a person drew before, which the Counter offers again. */
import { personWithId } from "@benchstock/domain/changes/people.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { can } from "@benchstock/domain/permissions.js";
import { comparable } from "@benchstock/domain/text.js";
import { personFields } from "../people.js";
import { isUndone } from "../undo.js";
import { issueAgain } from "./issuing.js";

// Issues that were entered one form at a time are one visit if they are this close.
const VISIT_MS = 10 * 60_000;

/** The issues to a name that really handed something over, newest first. Parts may go to someone not on the roster. */
function issuesTo(view, name) {
  const { personId, toFrom } = personFields(view, name);
  const isTheirs = (line) =>
    line.personId
      ? personWithId(view.state, line.personId)?.id === personId
      : comparable(line.toFrom) === comparable(toFrom);
  if (!toFrom) return [];
  return view
    .transactions()
    .filter((line) => line.type === "issue" && !line.undoes && isTheirs(line) && !isUndone(view, line));
}

function visitEndingWith(last, issues) {
  if (!last) return [];
  if (last.handoverId) return issues.filter(({ handoverId }) => handoverId === last.handoverId);
  const isClose = ({ occurredAt }) => Math.abs(Date.parse(last.occurredAt) - Date.parse(occurredAt)) <= VISIT_MS;
  return issues.filter((line) => !line.handoverId && isClose(line));
}

/**
 * `{jobRef, issues}`: a person's last job, and what they drew the last time, without the tools that they still hold.
 * Their last tools come before any parts that they drew since, because it is the tools that are drawn every day.
 */
export function lastTimeOf(view, name) {
  const all = issuesTo(view, name);
  const itemOf = ({ itemId }) => view.item(itemId);
  const mayIssue = (item) => !!item && !item.deletedAt && can(view.actor, "issue", item.sectionId);
  const issuable = all.filter((line) => mayIssue(itemOf(line)));
  const held = new Set(view.state.loansOf(personFields(view, name).personId).map(({ itemId }) => itemId));
  // A serial that was not lent was fitted, which is not done twice.
  const isWanted = (line) => !held.has(line.itemId) && (!isSerialized(itemOf(line)) || (line.serialId && line.loanId));
  const visits = [issuable.find(({ loanId }) => loanId), issuable[0]].map((last) =>
    visitEndingWith(last, issuable).filter(isWanted),
  );
  return { jobRef: all.find(({ jobRef }) => jobRef)?.jobRef, issues: visits.find((issues) => issues.length) ?? [] };
}

/** Lists it all again. A job that was typed stays. */
export function withLastTime(context, list) {
  const { jobRef = "", issues } = lastTimeOf(context.view, list.name);
  if (list.lines.length) return list;
  const withJob = { ...list, jobRef: list.jobRef.trim() ? list.jobRef : jobRef };
  return issues.reduceRight((before, issue) => issueAgain(context, before, issue), withJob);
}
