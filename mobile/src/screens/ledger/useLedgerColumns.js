import { shownTypeOf } from "@benchstock/domain/ledgerTypes.js";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { RemarkPill } from "../../components/Cards/RemarkPill";
import { CellButton, CellText, Icon, namedColumn } from "../../components/Common";
import { PendingPill } from "../../components/Inventory/ItemPills";
import { useFirstPhotoOf } from "../../hooks/usePhotos";
import { t } from "../../i18n";
import { TRANSACTION_ICONS } from "../../styles/icons";
import { formatDateTime } from "../../utils/dates";
import { describePastDue } from "../../utils/due";
import { authorsOfLine, partiesOfLine } from "../../utils/ledgerLines";
import { lotsOfLine } from "../../utils/lots";
import { formatDelta, joinFacts } from "../../utils/quantities";

function PhotoButton({ transaction: { id: transactionId, itemId } }) {
  const { navigate } = useNavigation();
  const photo = useFirstPhotoOf({ itemId, transactionId });
  if (!photo) return null;
  const open = () => navigate("PhotoViewer", { itemId, transactionId, photoId: photo.id });
  return (
    <CellButton label={t("photos.ofTransaction")} onPress={open}>
      <Icon name="image" size={16} />
    </CellButton>
  );
}

function HandoverButton({ handoverId }) {
  const { navigate } = useNavigation();
  return (
    <CellButton label={t("counter.handover.open")} onPress={() => navigate("Handover", { handoverId })}>
      <Icon name="layers" size={16} />
    </CellButton>
  );
}

/** The log's table. */
export function useLedgerColumns() {
  return useMemo(() => {
    const typeOf = (row) => t(`inventory.types.${shownTypeOf(row)}`);
    const typeCell = (row) => (
      <>
        <Icon name={TRANSACTION_ICONS[shownTypeOf(row)]} size={15} />
        <CellText>{typeOf(row)}</CellText>
      </>
    );
    const itemCell = (row) => (
      <>
        <CellText strong>{row.nomenclature}</CellText>
        <RemarkPill transaction={row} />
        <PendingPill row={row} />
        <PhotoButton transaction={row} />
        {!!row.handoverId && <HandoverButton handoverId={row.handoverId} />}
      </>
    );
    return [
      namedColumn("when", 142, {
        optional: 1,
        tone: "quiet",
        text: (row) => formatDateTime(row.occurredAt),
        sortBy: (row) => Date.parse(row.occurredAt),
      }),
      namedColumn("type", 132, { optional: 3, sortBy: shownTypeOf, render: typeCell }),
      namedColumn("item", 180, { grow: 4, sortBy: (row) => row.nomenclature, render: itemCell }),
      namedColumn("change", 90, {
        isNumber: true,
        strong: true,
        text: (row) => formatDelta(row.delta, row.unitOfIssue),
        sortBy: (row) => row.delta,
      }),
      namedColumn("person", 124, { optional: 2, grow: 2, text: partiesOfLine }),
      namedColumn("job", 92, { optional: 4, text: (row) => row.jobRef }),
      namedColumn("details", 130, {
        optional: 5,
        grow: 2,
        tone: "quiet",
        text: (row) =>
          joinFacts(
            row.serialNumber && t("inventory.serialNumbered", row),
            row.equipment,
            lotsOfLine(row),
            row.note,
            describePastDue(row),
          ),
      }),
      namedColumn("user", 120, { optional: 6, grow: 2, tone: "quiet", text: authorsOfLine }),
    ];
  }, []);
}
