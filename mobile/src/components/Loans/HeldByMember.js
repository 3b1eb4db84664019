import { useNavigation } from "@react-navigation/native";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { entryOfMember, owedBy } from "../../queries/leaving";
import { amountOf } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";
import { Caption, Notice, SmallButton, Text } from "../Common";

const LINES_SHOWN = 8;

/** What a member of the organization on screen holds and owes, for the dialog that ends their membership. */
export function HeldByMember({ member, onClose }) {
  const navigation = useNavigation();
  const view = useView();
  if (!view.complete) return <Notice tone="caution" message={t("leaving.member.unknown")} />;
  const person = entryOfMember(view, member);
  const owed = person && owedBy(view, person);
  if (!owed || owed.isClear) return null;

  const rows = [...owed.reports, ...owed.loans];
  const hidden = rows.length - LINES_SHOWN;
  const stateOf = ({ cause }) => cause && t("leaving.reports.unsettled", { cause: t(`inventory.types.${cause}`) });
  function open() {
    onClose();
    navigation.navigate("Person", { personId: person.id });
  }
  return (
    <>
      <Notice tone="caution" title={t("leaving.member.title", person)}>
        {rows.slice(0, LINES_SHOWN).map((row) => (
          <Text key={row.id}>{joinFacts(amountOf(row), row.item.nomenclature, stateOf(row))}</Text>
        ))}
        {hidden > 0 && <Text>{t("leaving.member.more", { count: hidden })}</Text>}
        <Caption tone="caution">{t("leaving.member.stays")}</Caption>
      </Notice>
      <SmallButton icon="user-check" label={t("leaving.member.open")} onPress={open} />
    </>
  );
}
