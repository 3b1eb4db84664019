import { Card, ListRow, SmallButton, Text } from "../../../components/Common";
import { t } from "../../../i18n";
import { space } from "../../../styles/tokens";
import { formatQuantity, joinFacts } from "../../../utils/quantities";
import { openingOf, placeOf, transferOf } from "./excessActions";

/** One match, where the window is too narrow for the table. */
export function ExcessCard({ match, onOpen }) {
  const { need, source, covers } = match;
  const transfer = transferOf(match, onOpen);
  const amount = (place, key) =>
    place[key] > 0 && `${t(`excess.columns.${key}`)} ${formatQuantity(place[key], place.unitOfIssue)}`;
  const side = (place, title) => (
    <ListRow
      variant="tinted"
      title={title}
      subtitle={placeOf(place)}
      onPress={openingOf(place, need.nomenclature, onOpen).onPress}
    />
  );
  return (
    <Card style={{ gap: space.sm }}>
      <ListRow isCompact variant="bare" title={need.nomenclature} subtitle={need.nsn} />
      {side(need, joinFacts(amount(need, "short"), amount(need, "dueIn")))}
      {side(source, amount(source, "excess"))}
      {covers === null && <Text tone="caution">{t("excess.unitsDiffer")}</Text>}
      {transfer && (
        <SmallButton icon="shuffle" label={t("transfer.title")} fullLabel={transfer.label} onPress={transfer.onPress} />
      )}
    </Card>
  );
}
