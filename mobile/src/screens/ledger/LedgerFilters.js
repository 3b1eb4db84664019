import { TRANSACTION_TYPES } from "@benchstock/domain/changes/transaction.js";
import { ChoiceField, DayField, FilterCard, Row } from "../../components/Common";
import { useLedgerUsers } from "../../hooks/useLedger";
import { t } from "../../i18n";
import { useTextScale } from "../../platform/textScale";

const LEAST_WIDTH = 140;

/** `chosen` has `firstDay`, `lastDay`, `type` and `user`; `onChange` gets those that changed. */
export function LedgerFilters({ chosen, active, onChange, onClear }) {
  const users = useLedgerUsers();
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_WIDTH * useTextScale() };
  const bound = (name) => ({ value: chosen[name], onChange: (value) => onChange({ [name]: value }), style: half });
  const choice = (name, options) => (
    <ChoiceField compact label={t(`ledger.${name}`)} options={options} {...bound(name)} />
  );
  const backwards = chosen.firstDay > chosen.lastDay && t("ledger.backwards");
  return (
    <FilterCard active={active} onClear={onClear}>
      <Row wrap gap="sm" style={{ alignItems: "flex-start" }}>
        <DayField label={t("ledger.from")} placeholder={t("ledger.anyDay")} {...bound("firstDay")} />
        <DayField label={t("ledger.to")} placeholder={t("ledger.anyDay")} error={backwards} {...bound("lastDay")} />
        {choice("type", [
          { label: t("ledger.allTypes") },
          ...TRANSACTION_TYPES.map((value) => ({ value, label: t(`inventory.types.${value}`) })),
        ])}
        {choice("user", [
          { label: t("ledger.allUsers") },
          ...users.map(({ userId, displayName }) => ({ value: userId, label: displayName })),
        ])}
      </Row>
    </FilterCard>
  );
}
