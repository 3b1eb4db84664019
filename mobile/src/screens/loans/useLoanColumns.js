import { isOverdue } from "@benchstock/domain/custody.js";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { CellButton, CellText, Icon, namedColumn } from "../../components/Common";
import { PendingPill } from "../../components/Inventory/ItemPills";
import { OverduePill } from "../../components/Loans/LoanRow";
import { turnInAction } from "../../components/Loans/OpenLoanRow";
import { t } from "../../i18n";
import { formatDate } from "../../utils/dates";
import { formatDueTime } from "../../utils/dueBack";
import { amountOf } from "../../utils/loans";

const timeOf = (time) => (time ? Date.parse(time) : null);

/** The table of what is signed out. `onOpen` takes a loan. */
export function useLoanColumns(view, onOpen) {
  const navigation = useNavigation();
  return useMemo(() => {
    const column = (key, width, fields) => ({
      key,
      width,
      label: t(`loans.columns.${key}`),
      sortBy: fields.text,
      ...fields,
    });
    const holderCell = ({ holder, personId }) => (
      <CellButton
        plain
        text={holder}
        style={{ flexShrink: 1 }}
        onPress={() => navigation.navigate("Person", { personId })}
      />
    );
    const itemCell = (loan) => (
      <>
        <CellText strong>{loan.item.nomenclature}</CellText>
        {isOverdue(loan, view.now()) && <OverduePill />}
        <PendingPill row={loan} />
      </>
    );
    function actionCell(loan) {
      const turnIn = turnInAction(navigation, view, loan);
      return (
        <>
          {turnIn && <CellButton text={turnIn.label} label={turnIn.fullLabel} onPress={turnIn.onPress} />}
          <CellButton plain label={t("loans.more", { name: loan.item.nomenclature })} onPress={() => onOpen(loan)}>
            <Icon name="more-horizontal" size={18} />
          </CellButton>
        </>
      );
    }
    return [
      column("holder", 114, { grow: 3, sortBy: (loan) => loan.holder, render: holderCell }),
      namedColumn("item", 190, { grow: 7, sortBy: (loan) => loan.item.nomenclature, render: itemCell }),
      column("amount", 100, { grow: 2, optional: 1, text: amountOf }),
      namedColumn("job", 92, { grow: 2, optional: 4, text: (loan) => loan.jobRef }),
      namedColumn("section", 100, { grow: 2, optional: 6, text: ({ item }) => view.section(item.sectionId)?.name }),
      column("since", 100, {
        optional: 5,
        tone: "quiet",
        text: ({ since }) => formatDate(since),
        sortBy: ({ since }) => timeOf(since),
      }),
      column("due", 144, {
        optional: 3,
        text: ({ dueAt }) => dueAt && formatDueTime(dueAt),
        sortBy: ({ dueAt }) => timeOf(dueAt),
      }),
      namedColumn("action", 140, { optional: 2, hideLabel: true, render: actionCell }),
    ];
  }, [navigation, view, onOpen]);
}
