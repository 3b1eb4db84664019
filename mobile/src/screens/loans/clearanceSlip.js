import { t } from "../../i18n";
import { owedBy, refusedLoansTo } from "../../queries/leaving";
import { pageFacts } from "../counter/receipts";
import { pagesHtml } from "../inspection/sheets/pages";

const text = (key, values) => t(`leaving.slip.${key}`, values);

/** Says that a person holds nothing and owes no report, with whatever could yet prove that wrong. */
export function clearanceSlip(person, device) {
  const { view } = device;
  const { name } = person;
  // A pull may have brought a loan since the button was drawn.
  const { loans, reports, isClear } = owedBy(view, person);
  const [refused, unsent] = [refusedLoansTo(view, person).length, view.pending.length];
  const facts = [
    text(isClear ? "clear" : "notClear", { name }),
    refused > 0 && text("refused", { name, count: refused }),
    ...pageFacts(device),
    unsent > 0 && text("unsent", { count: unsent }),
    text("printedBy", { name: view.actor.displayName }),
  ];
  const table = {
    caption: text("caption"),
    columns: [{ heading: text("what") }, { heading: text("number"), width: 10, isNumber: true }],
    rows: [
      [text("loans"), loans.length],
      [t("leaving.reports.title"), reports.length],
    ],
  };
  return pagesHtml({ title: text("title"), facts: facts.filter(Boolean), tables: [table] });
}
