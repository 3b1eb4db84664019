import { useMemo, useState } from "react";
import {
  Chip,
  EmptyState,
  Icon,
  ListPage,
  Row,
  SearchField,
  SmallButton,
  Text,
  Toolbar,
  Touchable,
  WithAside,
} from "../../components/Common";
import { NotDownloaded } from "../../components/Inventory/NotHere";
import { OpenLoanRow, useLoanDialog } from "../../components/Loans/OpenLoanRow";
import { returnableLoans, TurnInAllDialog } from "../../components/Loans/TurnInAll";
import { useMinute } from "../../hooks/useMinute";
import { ALL, useSectionChoice } from "../../hooks/useSectionChoice";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { groupByHolder, listLoans, listOverdueLoans, searchLoans } from "../../queries/loans";
import { ownEntry } from "../../queries/people";
import { space } from "../../styles/tokens";
import { joinFacts } from "../../utils/quantities";
import { itemPane } from "../inventory/itemPane";
import { SectionBanner } from "../inventory/SectionBanner";
import { useLoanColumns } from "./useLoanColumns";

const rowsOf = ({ personId, holder, loans }) => [{ id: personId, name: holder, isPerson: true }, ...loans];

function HolderHeading({ view, person, onOpen, onTurnInAll }) {
  const label = t("loans.all.action");
  const turnInAll = returnableLoans(view, person.id).length > 1 && (
    <SmallButton label={label} fullLabel={joinFacts(label, person.name)} onPress={onTurnInAll} />
  );
  return (
    <WithAside aside={turnInAll} gap="xs" style={{ paddingTop: space.xs }}>
      <Touchable onPress={onOpen} style={{ flexDirection: "row", alignItems: "center", gap: space.xs }}>
        <Text variant="heading" role={undefined} style={{ flexShrink: 1 }}>
          {person.name}
        </Text>
        <Icon name="chevron-right" size={20} />
      </Touchable>
    </WithAside>
  );
}

function Nothing({ view, because }) {
  if (!view.complete) return <NotDownloaded view={view} />;
  const icon = because === "query" ? "search" : "check";
  return <EmptyState icon={icon} title={t(`loans.empty.${because}`)} message={t(`loans.emptyHint.${because}`)} />;
}

/** Params: `section`, and `only: "overdue"`. */
export function SignedOutScreen({ navigation, route: { params = {} } }) {
  const view = useView();
  const minute = useMinute();
  const choice = useSectionChoice(view, params.section ?? ALL);
  const { sectionIds } = choice;
  const onlyOverdue = params.only === "overdue";
  const [query, setQuery] = useState("");
  const [returning, setReturning] = useState(null);
  const [dialog, openLoan] = useLoanDialog(view);
  const columns = useLoanColumns(view, openLoan);
  const { overdue, people } = useMemo(() => {
    const late = listOverdueLoans(view, sectionIds);
    const loans = searchLoans(query, onlyOverdue ? late : listLoans(view, sectionIds));
    return { minute, overdue: late, people: view.complete ? groupByHolder(loans) : [] };
  }, [view, minute, sectionIds, onlyOverdue, query]);
  const loans = useMemo(() => people.flatMap((person) => person.loans), [people]);
  const rows = useMemo(() => people.flatMap(rowsOf), [people]);
  const own = ownEntry(view);
  const title = t("loans.title");
  const summary = t("loans.summary", {
    count: loans.length,
    people: t("loans.people.count", { count: people.length }),
  });

  const renderRow = ({ item: row }) =>
    row.isPerson ? (
      <HolderHeading
        view={view}
        person={row}
        onOpen={() => navigation.navigate("Person", { personId: row.id })}
        onTurnInAll={() => setReturning(row)}
      />
    ) : (
      <OpenLoanRow view={view} loan={row} onOpen={openLoan} />
    );

  return (
    <>
      <ListPage
        title={title}
        data={rows}
        extraData={view}
        getItemType={({ isPerson }) => (isPerson ? "person" : "loan")}
        renderItem={renderRow}
        table={{ columns, rows: loans, renderPane: itemPane }}
        empty={<Nothing view={view} because={query ? "query" : onlyOverdue ? "overdue" : "all"} />}
        actions={[
          {
            icon: "alert-triangle",
            label: t("loans.incidents.title"),
            onPress: () => navigation.navigate("Incidents"),
          },
          {
            icon: "users",
            label: t("loans.people.title"),
            variant: "secondary",
            onPress: () => navigation.navigate("People"),
          },
        ]}
      >
        <Toolbar>
          <SectionBanner {...{ view, choice }} subtitle={loans.length > 0 && summary} />
          <SearchField label={t("loans.search")} value={query} onChange={setQuery} />
          <Row wrap gap="sm">
            {view.state.loansOf(own?.id).length > 0 && (
              <Chip
                icon="user"
                label={t("loans.people.myTools")}
                onPress={() => navigation.navigate("Person", { personId: own.id })}
              />
            )}
            <Chip
              label={t("loans.overdueCount", { count: overdue.length })}
              selected={onlyOverdue}
              onPress={() => navigation.setParams({ only: onlyOverdue ? undefined : "overdue" })}
            />
          </Row>
        </Toolbar>
      </ListPage>
      {dialog}
      {returning && <TurnInAllDialog view={view} person={returning} onClose={() => setReturning(null)} />}
    </>
  );
}
