import { isOverdue } from "@benchstock/domain/custody.js";
import { canSomewhere } from "@benchstock/domain/permissions.js";
import { rowsHolding } from "@benchstock/domain/searchRows.js";
import { useMemo, useState } from "react";
import { Banner, EmptyState, Initial, ListPage, ListRow, SearchField } from "../../components/Common";
import { PendingPill } from "../../components/Inventory/ItemPills";
import { NotDownloaded } from "../../components/Inventory/NotHere";
import { OverduePill } from "../../components/Loans/LoanRow";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { listPeople, textOfPerson } from "../../queries/people";
import { joinFacts } from "../../utils/quantities";
import { NameDialog } from "./NameDialog";

export function PeopleScreen({ navigation }) {
  const view = useView();
  const [query, setQuery] = useState("");
  const [isAdding, setAdding] = useState(false);
  const people = useMemo(() => rowsHolding(query, listPeople(view), textOfPerson), [view, query]);
  const title = t("loans.people.title");
  const because = query ? "name" : "people";

  const renderRow = ({ item: person }) => (
    <ListRow
      leading={<Initial name={person.name} />}
      title={person.name}
      subtitle={joinFacts(
        person.isShop && t("parts.shops.one"),
        person.retiredAt ? t("loans.people.left") : t("loans.people.holds", { count: person.loans.length }),
        !!query && person.formerNames && t("loans.people.formerly", { names: person.formerNames.join(", ") }),
      )}
      trailing={
        person.loans.some((loan) => isOverdue(loan, view.now())) ? <OverduePill /> : <PendingPill row={person} />
      }
      onPress={() => navigation.navigate("Person", { personId: person.id })}
    />
  );

  const nobody = <EmptyState icon="users" title={t(`loans.empty.${because}`)} message={t("loans.emptyHint.people")} />;
  const add = { icon: "user-plus", label: t("loans.people.add"), onPress: () => setAdding(true) };
  return (
    <>
      <ListPage
        title={title}
        data={people}
        renderItem={renderRow}
        empty={view.complete ? nobody : <NotDownloaded view={view} />}
        actions={[canSomewhere(view.actor, "issue") && add]}
      >
        <Banner slim title={t("loans.people.count", { count: people.length })} subtitle={t("loans.people.about")} />
        <SearchField label={t("loans.people.search")} value={query} onChange={setQuery} />
      </ListPage>
      {isAdding && <NameDialog view={view} typed={query} onClose={() => setAdding(false)} />}
    </>
  );
}
