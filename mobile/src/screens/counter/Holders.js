import { sortedBy } from "@benchstock/domain/order.js";
import { can } from "@benchstock/domain/permissions.js";
import { useMemo, useState } from "react";
import { Chip, Field, Row } from "../../components/Common";
import { ShortList } from "../../components/Inventory/ShortList";
import { useIsWide } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { returnAllOf, withoutHolder } from "../../queries/counter/returning";
import { groupByHolder, listLoans } from "../../queries/loans";
import { useList } from "./useList";

function holdersOf(view) {
  const loans = listLoans(view).filter(({ item }) => can(view.actor, "turnIn", item.sectionId));
  return sortedBy(groupByHolder(loans), "holder");
}

/** Everyone who holds something, each one tap. On a phone the others step aside once the list, its children, has lines. */
export function Holders({ counter, view, children }) {
  const holders = useMemo(() => holdersOf(view), [view]);
  const lines = useList(counter, (list) => list.lines);
  const [unfoldedFor, unfold] = useState(null);
  const isFolded = !useIsWide() && lines.length > 0 && unfoldedFor !== lines;
  const listedIds = new Set(lines.map(({ loanId }) => loanId));
  const isListed = ({ id }) => listedIds.has(id);
  const hasLines = ({ loans }) => loans.some(isListed);
  const shown = isFolded ? holders.filter(hasLines) : holders;

  function chipOf({ personId: id, holder: name, loans }) {
    const selected = loans.every(isListed);
    const toggle = (list, context) => (selected ? withoutHolder(list, id) : returnAllOf(context, list, { id, name }));
    return (
      <Chip key={id} label={`${name} · ${loans.length}`} selected={selected} onPress={() => counter.take(toggle)} />
    );
  }

  return (
    <>
      {holders.length > 0 && (
        <Field label={t("counter.holders.label")}>
          <Row wrap gap="sm">
            <ShortList
              rows={shown}
              searchLabel={t("loans.people.search")}
              textOf={({ holder }) => holder}
              isPinned={hasLines}
              searchProps={(field) => ({ ...counter.watch(field), style: { width: "100%" } })}
            >
              {chipOf}
            </ShortList>
            {shown.length < holders.length && (
              <Chip
                icon="users"
                label={t(`counter.holders.${shown.length ? "others" : "choose"}`)}
                onPress={() => unfold(lines)}
              />
            )}
          </Row>
        </Field>
      )}
      {children}
    </>
  );
}
