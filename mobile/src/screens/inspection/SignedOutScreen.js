import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Banner, ChoiceField, EmptyState, ListPage, Text } from "../../components/Common";
import { NotDownloaded } from "../../components/Inventory/NotHere";
import { useView } from "../../stores/inventory";
import { space } from "../../styles/tokens";
import { loansByHolder } from "../../sync/loans";
import { LoanRow } from "./LoanRow";

const ALL = "all";

const rowsOf = ({ holder, loans }) => [
  { id: `holder/${holder}`, type: "holder", holder },
  ...loans.map((loan) => ({ id: [holder, loan.serialId ?? loan.itemId, loan.jobRef].join("/"), type: "loan", loan })),
];

export function SignedOutScreen({ navigation, route }) {
  const { t } = useTranslation();
  const view = useView();
  const sections = view.sections();
  const wantedId = route.params?.section;
  const sectionId = view.section(wantedId) && !view.section(wantedId).deletedAt ? wantedId : undefined;
  const people = useMemo(() => (view.complete ? loansByHolder(view, sectionId && [sectionId]) : []), [view, sectionId]);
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
      {sections.length > 1 && (
        <ChoiceField
          compact
          hideLabel
          label={t("inspection.section")}
          options={[
            { value: ALL, label: t("inventory.allSections") },
            ...sections.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={sectionId ?? ALL}
          onChange={(section) => navigation.setParams({ section })}
        />
      )}
    </ListPage>
  );
}
