import { isWithShop } from "@benchstock/domain/changes/outsideShops.js";
import { useNavigation } from "@react-navigation/native";
import { Button, CheckChip, Row, useBoundField } from "../../components/Common";
import { t } from "../../i18n";
import { listLoans } from "../../queries/loans";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { LineList } from "./LineList";

/** The section's open loans, with those to outside shops apart, and the form's `loansAccounted`. */
export function LoansToAccountFor({ form, view, sectionId }) {
  const { navigate } = useNavigation();
  const { value, onChange } = useBoundField(form, "loansAccounted");
  const all = listLoans(view, [sectionId]).map((loan) => ({ ...loan, nomenclature: loan.item.nomenclature }));
  const [atShops, loans] = [true, false].map((is) => all.filter((loan) => isWithShop(view.state, loan) === is));
  const describe = ({ holder, serial, quantity, item, jobRef }) =>
    joinFacts(
      holder,
      serial ? t("inventory.serialNumbered", serial) : formatQuantity(quantity, item.unitOfIssue),
      jobRef,
    );
  return (
    <>
      {atShops.length > 0 && <LineList title={t("parts.shops.title")} rows={atShops} describe={describe} />}
      <LineList
        title={t(atShops.length && !loans.length ? "parts.shops.noOthers" : "counts.loans", { count: loans.length })}
        rows={loans}
        describe={describe}
      >
        {loans.length > 0 && (
          <Row wrap gap="sm">
            <CheckChip label={t("counts.confirmLoans")} selected={value} onPress={() => onChange(!value)} />
            <Button
              compact
              variant="plain"
              label={t("counts.openLoans")}
              onPress={() => navigate("SignedOut", { section: sectionId })}
            />
          </Row>
        )}
      </LineList>
    </>
  );
}
