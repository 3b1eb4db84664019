import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Banner, ChoiceField, EmptyState, ListPage, Text } from "../../components/Common";
import { NotDownloaded } from "../../components/Inventory/NotHere";
import { ALL, useSectionChoice } from "../../hooks/useSectionChoice";
import { useView } from "../../hooks/useSnapshot";
import { loansByHolder } from "../../queries/loans";
import { space } from "../../styles/tokens";
import { LoanRow } from "./LoanRow";

const rowsOf = ({ holder, loans }) => [
  { id: `holder/${holder}`, type: "holder", holder },
  ...loans.map((loan) => ({ id: [holder, loan.serialId ?? loan.itemId, loan.jobRef].join("/"), type: "loan", loan })),
];

export function SignedOutScreen({ navigation, route }) {
  const { t } = useTranslation();
  const view = useView();
  const { section, sectionIds, options } = useSectionChoice(view, route.params?.section ?? ALL);
  const people = useMemo(() => (view.complete ? loansByHolder(view, sectionIds) : []), [view, sectionIds]);
  const rows = useMemo(() => people.flatMap(rowsOf), [people]);
  const title = t("inspection.signedOut.title");
  const summary = t("inspection.signedOut.summary", {
    count: rows.length - people.length,
    people: t("inspection.signedOut.people", { count: people.length }),
  });

  const renderRow = ({ item: { holder, loan } }) =>
    loan ? (
      <LoanRow loan={loan} view={view} />
    ) : (
      <Text variant="heading" style={{ paddingTop: space.sm }}>
        {holder}
      </Text>
    );

  const nothingOut = (
    <EmptyState icon="check" title={t("inspection.signedOut.empty")} message={t("inspection.signedOut.emptyHint")} />
  );
  return (
    <ListPage
      title={title}
      data={rows}
      extraData={view}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      empty={view.complete ? nothingOut : <NotDownloaded view={view} />}
    >
      <Banner slim title={title} subtitle={people.length > 0 && summary} />
      {view.sections().length > 1 && (
        <ChoiceField
          compact
          hideLabel
          label={t("inspection.section")}
          options={options}
          value={section}
          onChange={(chosen) => navigation.setParams({ section: chosen })}
        />
      )}
    </ListPage>
  );
}
