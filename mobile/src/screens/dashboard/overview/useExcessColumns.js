import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { CellButton, CellText, Fill } from "../../../components/Common";
import { t } from "../../../i18n";
import { space } from "../../../styles/tokens";
import { formatQuantity } from "../../../utils/quantities";
import { openingOf, placeOf, transferOf } from "./excessActions";

function ItemCell({ match, onOpen }) {
  const { need, covers } = match;
  const transfer = transferOf(match, onOpen);
  return (
    <>
      <Fill style={styles.lines}>
        <CellText strong style={styles.tight}>
          {need.nomenclature}
        </CellText>
        <CellText tone="quiet" style={styles.tight}>
          {need.nsn}
        </CellText>
        {covers === null && (
          <CellText tone="caution" style={styles.tight}>
            {t("excess.unitsDiffer")}
          </CellText>
        )}
      </Fill>
      {transfer && <CellButton text={t("transfer.title")} {...transfer} />}
    </>
  );
}

function PlaceCell({ place, name, onOpen }) {
  const { membership, section } = place;
  return (
    <CellButton plain {...openingOf(place, name, onOpen)} style={styles.place}>
      <Fill>
        <CellText tone="accent" style={styles.tight}>
          {membership.orgName}
        </CellText>
        <CellText tone="quiet" style={styles.tight}>
          {section.name}
        </CellText>
      </Fill>
    </CellButton>
  );
}

/** Each quantity is in its own item's unit of issue. */
export function useExcessColumns(onOpen) {
  return useMemo(() => {
    const place = (key, side) => ({
      key,
      label: t(`excess.columns.${key}`),
      width: 120,
      grow: 4,
      sortBy: (match) => placeOf(match[side]),
      render: (match) => <PlaceCell place={match[side]} name={match.need.nomenclature} onOpen={onOpen} />,
    });
    const amount = (key, side) => ({
      key,
      label: t(`excess.columns.${key}`),
      width: 70,
      grow: 1,
      isNumber: true,
      strong: true,
      sortBy: (match) => match[side][key],
      text: (match) => (match[side][key] ? formatQuantity(match[side][key], match[side].unitOfIssue) : "–"),
    });
    return [
      {
        key: "item",
        label: t("excess.columns.item"),
        width: 200,
        grow: 4,
        sortBy: ({ need }) => need.nomenclature,
        render: (match) => <ItemCell {...{ match, onOpen }} />,
      },
      place("shortIn", "need"),
      amount("short", "need"),
      { ...amount("dueIn", "need"), strong: false, optional: 1 },
      place("excessIn", "source"),
      amount("excess", "source"),
    ];
  }, [onOpen]);
}

const styles = StyleSheet.create({
  lines: { paddingVertical: space.xs },
  tight: { paddingVertical: 0 },
  place: { flex: 1, paddingVertical: space.xs },
});
