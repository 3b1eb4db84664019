import { useMemo, useState } from "react";
import { TransactionRow } from "../../components/Cards/TransactionRow";
import {
  Caption,
  Chip,
  EmptyState,
  ErrorNotice,
  ListPage,
  Notice,
  Row,
  SearchField,
  SmallButton,
  Spinner,
  Stack,
  Toolbar,
} from "../../components/Common";
import { LoggedHandover } from "../../components/Handovers/LoggedHandover";
import { useAction } from "../../hooks/useAction";
import { useLedger } from "../../hooks/useLedger";
import { ALL, useSectionChoice } from "../../hooks/useSectionChoice";
import { useSettled } from "../../hooks/useSettled";
import { useView } from "../../hooks/useSnapshot";
import { useIsWide } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { groupHandovers } from "../../queries/handovers";
import { space } from "../../styles/tokens";
import { startOfDay } from "../../utils/days";
import { itemPane } from "../inventory/itemPane";
import { SectionBanner } from "../inventory/SectionBanner";
import { ExactFilters } from "./ExactFilters";
import { FittedNow } from "./FittedNow";
import { LedgerFilters } from "./LedgerFilters";
import { Totals } from "./Totals";
import { useLedgerColumns } from "./useLedgerColumns";

const LONGEST_QUERY = 200;

/** The filters that the screen was opened with, until they are changed here or it is opened with others. */
function useChosenFilters({ section, item, job, equipment } = {}) {
  const given = useMemo(() => ({ section, item, job, equipment }), [section, item, job, equipment]);
  const [edit, setEdit] = useState({});
  return [edit.given === given ? edit.chosen : given, (chosen) => setEdit({ given, chosen })];
}

const toFilter = ({ firstDay, lastDay, ...others }, section) => ({
  ...others,
  section,
  from: firstDay && startOfDay(firstDay).toISOString(),
  to: lastDay && startOfDay(lastDay, 1).toISOString(),
});

function OlderRows({ older }) {
  return (
    <Stack style={!useIsWide() && { paddingTop: space.md }}>
      <ErrorNotice error={older.error} onRetry={older.run} />
      <SmallButton label={t("ledger.more")} busy={older.busy} onPress={older.run} />
    </Stack>
  );
}

export function TransactionsScreen({ navigation, route }) {
  const view = useView();
  const [chosen, setChosen] = useChosenFilters(route.params);
  const sections = useSectionChoice(view, chosen.section ?? ALL);
  const section = sections.sectionIds?.join();
  const [typed, setTyped] = useState(route.params?.q ?? "");
  const settled = useSettled(typed.trim());
  const q = (typed && settled) || undefined;
  const filterCount = Object.values({ ...chosen, section: undefined }).filter(Boolean).length;
  const isFiltered = filterCount > 0;
  const [showsFilters, setShowsFilters] = useState(false);
  const { rows, totals, totalled, partial, first, older, exportAs } = useLedger(
    useMemo(() => toFilter({ ...chosen, q }, section), [chosen, q, section]),
  );
  // Someone who searches wants the lines themselves.
  const wantsLines = !!(q || chosen.item || chosen.job || chosen.equipment);
  const cards = useMemo(() => (wantsLines ? rows : groupHandovers(rows)), [rows, wantsLines]);
  const exporting = useAction(exportAs);
  const columns = useLedgerColumns();
  const sortedNote = older && <Caption tone="caution">{t("common.table.sortedSoFar", { count: rows.length })}</Caption>;
  const clear = () => setChosen({ section: chosen.section });
  const change = (changes) => setChosen({ ...chosen, ...changes });
  function pickExact(filter) {
    change(filter);
    setTyped("");
  }
  function showAll() {
    setChosen({});
    setTyped("");
  }

  const openItem = ({ itemId, serialId }) =>
    view.item(itemId) && !view.item(itemId).deletedAt
      ? () => navigation.navigate("ItemDetail", { itemId, ...(serialId && { serialId }) })
      : undefined;
  const openRow = ({ handoverId, ...row }) =>
    handoverId ? () => navigation.navigate("Handover", { handoverId }) : openItem(row);
  const empty =
    isFiltered || section || q ? (
      <EmptyState
        icon="search"
        title={t("ledger.noMatch")}
        message={t("ledger.noMatchHint")}
        action={{ label: t("ledger.showAll"), variant: "secondary", onPress: showAll }}
      />
    ) : (
      <EmptyState icon="list" title={t("ledger.empty")} message={t("ledger.emptyHint")} />
    );

  return (
    <ListPage
      title={t("ledger.title")}
      data={cards}
      table={{ rows, columns, renderPane: itemPane, sortedNote }}
      renderItem={({ item }) =>
        item.lines ? (
          <LoggedHandover {...item} />
        ) : (
          <TransactionRow showItem transaction={item} onPress={openRow(item)} />
        )
      }
      empty={first.loading ? <Spinner /> : empty}
      ListFooterComponent={older && <OlderRows older={older} />}
    >
      <Toolbar>
        <SectionBanner view={view} choice={sections} onChange={(value) => change({ section: value })} />
        <SearchField
          label={t("ledger.search")}
          placeholder={t("ledger.searchHint")}
          maxLength={LONGEST_QUERY}
          value={typed}
          onChange={setTyped}
        />
        <Row wrap gap="sm">
          <SmallButton
            icon="filter"
            label={isFiltered ? t("ledger.filtersOn", { count: filterCount }) : t("common.filters")}
            aria-expanded={showsFilters}
            onPress={() => setShowsFilters(!showsFilters)}
          />
          <SmallButton icon="download" label={t("ledger.export")} onPress={() => exporting.run("csv")} />
          <SmallButton
            label={t("ledger.xlsx")}
            fullLabel={t("ledger.exportXlsx")}
            onPress={() => exporting.run("xlsx")}
          />
          {!!chosen.item && (
            <Chip
              selected
              icon="x"
              label={t("ledger.onlyItem", { name: view.item(chosen.item)?.nomenclature ?? t("ledger.oneItem") })}
              onPress={() => change({ item: undefined })}
            />
          )}
        </Row>
      </Toolbar>
      <ExactFilters {...{ view, q, chosen }} onPick={pickExact} onChange={change} />
      {showsFilters && <LedgerFilters chosen={chosen} active={isFiltered} onChange={change} onClear={clear} />}
      <ErrorNotice error={exporting.error} onRetry={exporting.retry} />
      <ErrorNotice error={first.error} onRetry={first.retry} />
      <ErrorNotice error={totalled.error} onRetry={totalled.retry} />
      {partial && <Notice tone="caution" message={t("ledger.partial")} />}
      {!!chosen.equipment && <FittedNow {...{ view, openItem }} equipment={chosen.equipment} />}
      <Totals key={q} totals={totals} />
    </ListPage>
  );
}
