import { useState } from "react";
import { Chips, EmptyState, ListPage, ListRow } from "../../components/Common";
import { DuePill } from "../../components/Due/DuePill";
import { NextDateButton, NextDateDialog } from "../../components/Due/NextDateButton";
import { NotDownloaded } from "../../components/Inventory/NotHere";
import { useLotActions } from "../../components/Lots/useLotActions";
import { useSectionChoice } from "../../hooks/useSectionChoice";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { DUE_FILTERS, listDue } from "../../queries/due";
import { today } from "../../actions/today";
import { nameOfDue, reasonOfDue } from "../../utils/due";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { SectionBanner } from "../inventory/SectionBanner";

export function DueScreen({ navigation, route: { params = {} } }) {
  const view = useView();
  const choice = useSectionChoice(view, params.section);
  const [dating, setDating] = useState(null);
  const lotActions = useLotActions(view);
  const filter = DUE_FILTERS.includes(params.due) ? params.due : "soon";
  const entries = listDue(view, choice.sectionIds, filter, today());

  function renderItem({ item: entry }) {
    const { item, serial, lot, dueOn } = entry;
    const section = choice.sectionIds?.length !== 1 && view.section(item.sectionId)?.name;
    return (
      <ListRow
        title={nameOfDue(entry)}
        subtitle={joinFacts(
          lot ? formatQuantity(lot.quantity, item.unitOfIssue) : reasonOfDue(entry),
          serial?.holder ?? item.location,
          section,
        )}
        onPress={() => navigation.navigate("ItemDetail", { itemId: item.id, serialId: serial?.id })}
        chevron={false}
        action={
          lot ? (
            lotActions.buttonsOf(item, lot)
          ) : (
            <NextDateButton actor={view.actor} item={item} serial={serial} onPress={() => setDating(entry)} />
          )
        }
      >
        <DuePill always isLot={!!lot} dueOn={dueOn} />
      </ListRow>
    );
  }

  const none = <EmptyState icon="calendar" title={t(`due.empty.${filter}`)} message={t("due.emptyHint")} />;
  return (
    <ListPage
      title={t("due.title")}
      data={entries}
      renderItem={renderItem}
      empty={view.complete ? none : <NotDownloaded view={view} />}
      actions={[
        {
          icon: "printer",
          label: t("due.print"),
          onPress: () => navigation.navigate("Sheets", { section: choice.section }),
        },
      ]}
    >
      <SectionBanner {...{ view, choice }} subtitle={t("due.count", { count: entries.length })} />
      <Chips
        hideLabel
        label={t("inventory.fields.dueOn")}
        options={DUE_FILTERS.map((value) => ({ value, label: t(`due.filters.${value}`) }))}
        value={filter}
        onChange={(due) => navigation.setParams({ due })}
      />
      {dating && <NextDateDialog {...dating} onClose={() => setDating(null)} />}
      {lotActions.dialog}
    </ListPage>
  );
}
